import { fireEvent, render, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Image } from 'react-native';
import { MarkdownBody } from './MarkdownBody';

jest.mock('expo-web-browser', () => ({
    openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

test('on a phone, markdown keeps its numbers, fetches no picture and opens https alone', () => {
    const markdown = [
        '**注意：**飯後',
        '- Steps\n  1. First',
        '![A bag](https://example.com/bag.png)',
        '[More](https://example.com/more) [Call](tel:0000)',
    ].join('\n\n');
    render(<MarkdownBody markdown={markdown} />);

    for (const wanted of ['注意：', '1.', 'A bag'])
        expect(screen.getByText(wanted)).toBeTruthy();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
    fireEvent.press(screen.getByRole('link'));
    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/more');
});
