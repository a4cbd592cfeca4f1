import '@/i18n';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PickerField } from './PickerField';

const mockPicker = jest.fn<(props: any) => null>(() => null);
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: (props) => mockPicker(props),
}));

function pick(date: Date) {
    act(() => mockPicker.mock.lastCall[0].onValueChange({}, date));
    if (Platform.OS === 'ios')
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([
    ['date', '2027-03-10', new Date(2027, 2, 9, 23, 30), '2027-03-09'],
    ['time', '08:00', new Date(2024, 0, 15, 2, 30), '02:30'],
] as const)(
    'the native %s picker gives back wall-clock text',
    (mode, value, picked, expected) => {
        const onChange = jest.fn();
        render(
            <PickerField
                mode={mode}
                label="When"
                value={value}
                onChange={onChange}
            />,
        );
        fireEvent.press(screen.getByRole('button', { name: 'When' }));
        pick(picked);
        expect(onChange.mock.calls).toEqual([[expected]]);
    },
);
