import { saveRecords } from '@/features/records';
import '@/i18n';
import { expect, test } from '@jest/globals';
import { buildVitalsChart } from '@medication-reminder/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
    fireEvent,
    render,
    screen,
    waitFor,
} from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import {
    NOW,
    reading,
    tableOf,
} from '../../../../../packages/core/src/vitals/testing/readings';
import { ChartCard } from './chart/ChartCard';
import { Lines } from './chart/Lines';
import { VitalEntryScreen } from './entry/VitalEntryScreen';
import { VitalsPanel } from './VitalsPanel';

const mockReadings = [reading('bp', '150/90', '03-10 07:00')];

jest.useFakeTimers({ now: NOW });
jest.mock('@/features/records', () => ({
    useRecordOwner: () => ({ timeZone: 'Asia/Taipei', readOnly: false }),
    useRecords: (table: string) => ({
        rows: table === 'vitals' ? mockReadings : [],
        status: 'ready',
    }),
    saveRecords: jest.fn(),
}));

const Stack = createNativeStackNavigator();

test('on a phone, an empty cell opens the form and saves a reading for it', async () => {
    render(
        <NavigationContainer>
            <Stack.Navigator>
                <Stack.Screen name="Health" component={VitalsPanel} />
                <Stack.Screen name="VitalEntry" component={VitalEntryScreen} />
            </Stack.Navigator>
        </NavigationContainer>,
    );
    expect(
        screen.getByLabelText('Today, Morning, 150/90 mmHg, 07:00'),
    ).toBeTruthy();
    fireEvent.press(screen.getByLabelText('Yesterday, Evening, Add a reading'));
    fireEvent.changeText(screen.getByLabelText('Systolic'), '120/80');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(screen.queryByLabelText('Systolic')).toBeNull());
    expect(jest.mocked(saveRecords).mock.calls).toMatchObject([
        [[{ row: { v1: 120, v2: 80, takenAt: '2027-03-09T13:00:00.000Z' } }]],
    ]);
});

test('the chart library draws a lone reading as one dot', () => {
    const chart = buildVitalsChart('bp', tableOf('bp', mockReadings), [])!;
    render(<Lines chart={chart} box={{ width: 300, height: 200 }} />);
    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
});

test('a screen reader steps through the chart’s values, from the latest', () => {
    const rows = tableOf('bp', [
        reading('bp', '110/70', '03-08 21:00'),
        ...mockReadings,
    ]);
    const span = { first: '2027-03-04', last: '2027-03-10' };
    render(<ChartCard type="bp" table={{ rows, span } as never} />);
    const chart = () => screen.getByRole('adjustable', { name: / chart, / });
    expect(chart()).toHaveAccessibilityValue({
        text: /^150\/90 mmHg, .*07:00$/,
    });
    fireEvent(chart(), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
    });
    expect(chart()).toHaveAccessibilityValue({
        text: /^110\/70 mmHg, .*21:00$/,
    });
});
