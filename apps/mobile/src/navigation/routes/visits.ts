import { VisitFormScreen } from '@/screens/visits/VisitFormScreen';
import { VisitsScreen } from '@/screens/visits/VisitsScreen';

export const visitRoutes = {
    Visits: { screen: VisitsScreen, linking: 'visits' },
    VisitForm: { screen: VisitFormScreen, linking: 'visits/visit' },
};
