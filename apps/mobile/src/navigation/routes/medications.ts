import { PlanEditorScreen } from '@/screens/medications/PlanEditorScreen';

export const medicationRoutes = {
    PlanEditor: { screen: PlanEditorScreen, linking: 'medications/plan' },
};
