import {
    Notice,
    Row,
    RowGroup,
    Screen,
    Section,
    SwitchRow,
    Text,
} from '@/components/ui';
import {
    canRingWhenSilent,
    choose,
    systemPages,
    useReminders,
    useTravel,
    visitSystemPage,
} from '@/features/reminders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleCard } from './ScheduleCard';
import { TravelSheet } from './TravelSheet';
import { TroubleNotice } from './TroubleNotice';

const PAGE_ICONS = {
    notifications: 'notifications',
    exactAlarms: 'alarm',
    battery: 'battery-half',
} as const;

export function ReminderCheckScreen(): ReactNode {
    const { t } = useTranslation();
    const { off, failed, permission, hindrances } = useReminders();
    // A page shows its own prompts, with or without the browser's permission.
    const rings = !off || (off !== 'switchedOff' && systemPages.length === 0);
    return (
        <Screen title={t('reminders.check.title')}>
            <TroubleNotice />
            {permission === 'granted' &&
                !off &&
                !failed &&
                hindrances.length === 0 && (
                    <Notice
                        tone="success"
                        icon="checkmark-circle"
                        title={t('reminders.check.on')}
                    />
                )}
            {rings && <ScheduleCard />}
            <DeviceChoices />
            <SystemGuidance />
        </Screen>
    );
}

function DeviceChoices(): ReactNode {
    const { t } = useTranslation();
    const { enabled, showNames, followUps, ringWhenSilent } =
        useReminders().choices;
    const travel = useTravel();
    const [choosingZone, setChoosingZone] = useState(false);
    return (
        <Section title={t('reminders.check.device')}>
            <RowGroup>
                <SwitchRow
                    title={t('reminders.check.enabled')}
                    detail={t('reminders.check.enabledHelp')}
                    value={enabled}
                    onChange={(value) => choose({ enabled: value })}
                />
                {canRingWhenSilent && (
                    <SwitchRow
                        title={t('reminders.whenSilent.ring')}
                        detail={t('reminders.whenSilent.help')}
                        value={ringWhenSilent ?? true}
                        onChange={(value) => choose({ ringWhenSilent: value })}
                    />
                )}
                <SwitchRow
                    title={t('reminders.privacy.label')}
                    detail={t('reminders.privacy.help')}
                    value={!!showNames}
                    onChange={(value) => choose({ showNames: value })}
                />
                <SwitchRow
                    title={t('reminders.check.followUps')}
                    detail={t('reminders.check.followUpsHelp')}
                    value={followUps}
                    onChange={(value) => choose({ followUps: value })}
                />
                {travel && (
                    <Row
                        title={t('reminders.travel.row')}
                        detail={t('reminders.travel.rowDetail', {
                            home: travel.home,
                        })}
                        onPress={() => setChoosingZone(true)}
                    />
                )}
            </RowGroup>
            {travel && choosingZone && (
                <TravelSheet
                    travel={travel}
                    onClose={() => setChoosingZone(false)}
                />
            )}
        </Section>
    );
}

function SystemGuidance(): ReactNode {
    const { t } = useTranslation();
    return (
        <Section title={t('reminders.check.system')}>
            {systemPages.length === 0 ? (
                <Text>{t('reminders.check.browser')}</Text>
            ) : (
                <RowGroup>
                    {systemPages.map((page) => (
                        <Row
                            key={page}
                            icon={PAGE_ICONS[page]}
                            tone="info"
                            title={t(`reminders.system.${page}.title`)}
                            detail={t(`reminders.system.${page}.help`)}
                            onPress={() => visitSystemPage(page)}
                        />
                    ))}
                </RowGroup>
            )}
        </Section>
    );
}
