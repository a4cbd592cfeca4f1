import { Screen } from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInAgainNotice } from '../account/SignInAgainNotice';
import { AccountSection } from './AccountSection';
import { CareSection } from './CareSection';
import { DeviceSection } from './DeviceSection';
import { DisplaySection } from './DisplaySection';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const profile = useProfile();
    if (!profile) return null;
    const isPatient = profile.role === 'patient';
    return (
        <Screen title={t('common.tabs.Settings')}>
            <SignInAgainNotice />
            <ProfileCard profile={profile} />
            <CareSection isPatient={isPatient} />
            <DisplaySection />
            <DeviceSection isPatient={isPatient} />
            <AccountSection />
        </Screen>
    );
}
