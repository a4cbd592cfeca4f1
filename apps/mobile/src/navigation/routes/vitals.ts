import { VitalEntryScreen } from '@/screens/vitals/entry/VitalEntryScreen';
import { VitalTargetScreen } from '@/screens/vitals/VitalTargetScreen';

export const vitalRoutes = {
    VitalEntry: { screen: VitalEntryScreen, linking: 'vitals/reading' },
    VitalTarget: { screen: VitalTargetScreen, linking: 'vitals/target' },
};
