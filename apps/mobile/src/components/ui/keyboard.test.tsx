import '@/i18n';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen, Sheet, Text } from '.';

const iPhone = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

test("a screen's footer rides on the keyboard, and a field is kept clear of both", () => {
    render(
        <SafeAreaProvider initialMetrics={iPhone}>
            <Screen footer={<Text>Save</Text>} />
        </SafeAreaProvider>,
    );
    fireEvent(screen.getByText('Save'), 'layout', {
        nativeEvent: { layout: { height: 140 } },
    });
    expect(
        screen.UNSAFE_getByType(ScrollView).props.bottomOffset,
    ).toBeGreaterThan(140);
    // The keyboard covers the room that was kept for the home bar.
    expect(
        screen.root.findAll(({ props }) => props.offset?.opened === 34),
    ).not.toEqual([]);
});

test('a sheet that the keyboard has shortened scrolls to its focused field', () => {
    render(<Sheet title="Note" onClose={() => {}} />);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_: unknown, tell: any) => tell(0, 500),
    } as never);
    const [event, shown] = jest.mocked(KeyboardEvents.addListener).mock
        .lastCall!;
    expect(event).toBe('keyboardDidShow');
    shown({} as never);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
        y: 476,
        animated: false,
    });
});
