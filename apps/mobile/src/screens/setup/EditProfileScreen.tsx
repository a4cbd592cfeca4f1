import { useProfile } from '@/features/account/useProfile';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PatientForm } from './PatientForm';
import { ViewerForm } from './ViewerForm';

export function EditProfileScreen({
    route,
}: StaticScreenProps<{ enrol?: 'yes' } | undefined>): ReactNode {
    return useProfile()?.role === 'patient' || route.params?.enrol ? (
        <PatientForm />
    ) : (
        <ViewerForm />
    );
}
