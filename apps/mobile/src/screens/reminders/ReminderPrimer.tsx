import {
    Button,
    CheckRow,
    confirm,
    Row,
    Sheet,
    Stack,
    Text,
} from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import {
    askPermission,
    canRingWhenSilent,
    choose,
    visitSystemPage,
    wouldRingLate,
} from '@/features/reminders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Says why before the system asks, since it may ask only once. */
export function ReminderPrimer(): ReactNode {
    const { t } = useTranslation();
    const [showNames, setShowNames] = useState(false);
    const [ringWhenSilent, setRingWhenSilent] = useState(true);
    const decline = (): void => void choose({ primerSeen: true });

    async function accept(): Promise<void> {
        const [allowed] = await Promise.all([
            askPermission(),
            choose({ primerSeen: true, showNames, ringWhenSilent }),
        ]);
        if (!allowed || !wouldRingLate()) return;
        const agreed = await confirm({
            title: t('reminders.system.exactAlarms.title'),
            message: t('reminders.system.exactAlarms.help'),
            confirmLabel: t('reminders.system.open'),
        });
        if (agreed) await visitSystemPage('exactAlarms');
    }

    return (
        <Sheet
            title={t('reminders.primer.title')}
            onClose={decline}
            footer={
                <>
                    <Button
                        grow
                        variant="outline"
                        label={t('reminders.primer.later')}
                        onPress={decline}
                    />
                    <Button
                        grow
                        label={t('reminders.primer.allow')}
                        onPress={accept}
                    />
                </>
            }
        >
            <Row
                icon="notifications"
                tone="warning"
                title={t('reminders.primer.headline')}
                detail={t('reminders.primer.message')}
            />
            {canRingWhenSilent && (
                <CheckRow
                    title={t('reminders.whenSilent.ring')}
                    detail={t('reminders.whenSilent.help')}
                    value={ringWhenSilent}
                    onChange={() => setRingWhenSilent(!ringWhenSilent)}
                />
            )}
            <Stack
                gap="xxs"
                {...groupNamed(t('reminders.privacy.question'), 'radiogroup')}
            >
                <Text role="heading" aria-level={2} variant="section">
                    {t('reminders.privacy.question')}
                </Text>
                <Text variant="detail">{t('reminders.privacy.help')}</Text>
                {(['hide', 'show'] as const).map((option) => (
                    <CheckRow
                        key={option}
                        role="radio"
                        title={t(`reminders.privacy.${option}`)}
                        detail={t(`reminders.privacy.${option}Example`)}
                        value={showNames === (option === 'show')}
                        onChange={() => setShowNames(option === 'show')}
                    />
                ))}
            </Stack>
        </Sheet>
    );
}
