import { SharedPatientScreen } from '@/screens/family/SharedPatientScreen';

export const familyRoutes = {
    SharedPatient: {
        screen: SharedPatientScreen,
        linking: 'family/:patientId',
    },
};
