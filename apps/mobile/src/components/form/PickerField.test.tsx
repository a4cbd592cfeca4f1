import '@/i18n';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PickerField } from './PickerField';

const mockPicker = jest.fn<(props: any) => null>(() => null);
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: (props) => mockPicker(props),
    DateTimePickerAndroid: { open: (props) => mockPicker(props) },
}));
// Not the zone of this process, as on a phone that has travelled.
jest.mock('@/lib/timeZone', () => ({ deviceTimeZone: () => 'Asia/Kathmandu' }));
const there = (clock: string) => new Date(`${clock}+05:45`);

function pick(date: Date) {
    act(() => mockPicker.mock.lastCall[0].onValueChange({}, date));
    if (Platform.OS === 'ios')
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([
    [
        'date',
        '2027-03-10',
        '2027-03-10T12:00',
        '2027-03-09T23:30',
        '2027-03-09',
    ],
    ['time', '08:00', '2024-01-15T08:00', '2024-01-15T02:30', '02:30'],
] as const)(
    'the native %s picker gives back wall-clock text',
    (mode, value, opensAt, picked, expected) => {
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
        expect(mockPicker.mock.lastCall[0].value).toEqual(there(opensAt));
        pick(there(picked));
        expect(onChange.mock.calls).toEqual([[expected]]);
    },
);
