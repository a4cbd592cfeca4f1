import '@/i18n';
import { expect, jest, test } from '@jest/globals';
import { reviewEdit } from '@medication-reminder/core';
import { render, screen } from '@testing-library/react-native';
import {
    aPlan,
    taipei,
} from '../../../../../../packages/core/src/doses/testing/builders';
import { StartSheet } from './StartSheet';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@/components/ui/Sheet', () => ({
    Sheet: ({ children }) => children,
}));
jest.mock('@/lib/timeZone', () => ({ deviceTimeZone: () => 'Asia/Taipei' }));
jest.mock('@/features/medications/names', () => ({
    useMedicineName: () => () => 'Insulin',
}));
jest.mock('@/features/medications/useStays', () => ({
    useStays: () => ({ stays: [] }),
}));

jest.useFakeTimers({ now: taipei('03-10 12:00') });

test('answers that differ only in an amount show their amounts', () => {
    const plan = aPlan({ times: ['07:00', '18:00'], amount: 8, unit: 'unit' });
    const doses = [
        { time: '07:00', amount: 8 },
        { time: '18:00', amount: 4 },
    ];
    const course = { repeats: false, steps: [{ days: null, doses }] };
    const review = reviewEdit(plan, { course }, [], new Date());
    render(<StartSheet review={review} answer={() => undefined} />);

    expect(
        screen.getByText(/Today: 07:00 8 units, 18:00 8 units/),
    ).toBeTruthy();
    expect(
        screen.getByText(/Today: 07:00 8 units, 18:00 4 units/),
    ).toBeTruthy();
    expect(
        screen.getByRole('radio', { name: 'From today', checked: true }),
    ).toBeTruthy();
});
