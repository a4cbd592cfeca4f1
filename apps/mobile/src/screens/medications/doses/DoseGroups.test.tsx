import '@/i18n';
import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { aPlan } from '../../../../../../packages/core/src/doses/testing/builders';
import { DoseGroups } from './DoseGroups';

const mockDrawn: string[] = [];

// Every line of text is drawn by this component, so it sees every redraw.
jest.mock('@/components/ui/Text', () => {
    const { Text } = jest.requireActual<any>('@/components/ui/Text');
    return {
        Text: (props) => {
            mockDrawn.push(props.children);
            return <Text {...props} />;
        },
    };
});
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('../MedicineTile', () => ({ MedicineTile: () => null }));
jest.mock('@/lib/timeZone', () => ({ deviceTimeZone: () => 'UTC' }));

jest.useFakeTimers({ now: new Date('2027-03-10T08:05:00Z') });

const medicine = aPlan();

/** Listed afresh each time, as they are after every mark. */
const day = (taken?: string) => (
    <DoseGroups
        unfold="exceptions"
        dosesOfDay={4}
        groups={['08:00', '20:00'].map((time) => {
            const at = `2027-03-10T${time}:00.000Z`;
            const open = time === '08:00' ? 'overdue' : 'upcoming';
            const doses = ['Alpha', 'Beta', 'Gamma'].map((name) => ({
                id: `${name} ${time}`,
                name,
                medicine,
                verb: 'swallow',
                scheduledAt: at,
                planId: name,
                doseText: '1 tablet',
                asNeeded: false,
                ...(`${name} ${time}` === taken
                    ? { status: 'taken', state: 'taken', actedAt: at }
                    : { status: 'pending', state: open, actedAt: null }),
            }));
            return { at, time, doses };
        })}
    />
);

test('marking a dose redraws its row and its group’s head, and nothing else', () => {
    render(day());
    expect(mockDrawn).toEqual(
        expect.arrayContaining(['Alpha', 'Beta', '20:00']),
    );
    mockDrawn.length = 0;

    screen.rerender(day('Beta 08:00'));
    expect(mockDrawn).toEqual([
        '08:00',
        '2 due now, 1 taken',
        'Mark all 2 as taken',
        'Beta',
        '1 tablet',
        'Taken 08:00',
    ]);
});
