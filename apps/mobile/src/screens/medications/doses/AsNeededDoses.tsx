import { Button, Card, confirm, Row, Text } from '@/components/ui';
import { useDaysAround, useMomentText } from '@/features/clock/ownerClock';
import { takeAsNeeded, useMedicineName } from '@/features/medications';
import { useRecords } from '@/features/records';
import {
    isQuickRepeat,
    lastTakenAt,
    type MedPlan,
} from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const DAYS_SEARCHED = 30;

export function AsNeededDoses({ plans }: { plans: MedPlan[] }): ReactNode {
    const { rows, status } = useRecords(
        'dose-events',
        useDaysAround(DAYS_SEARCHED),
    );
    return plans.map((plan) => (
        <AsNeededCard
            key={plan.id}
            plan={plan}
            last={lastTakenAt(plan.id, rows)}
            loaded={status === 'ready'}
        />
    ));
}

interface Props {
    plan: MedPlan;
    last: Date | null;
    loaded: boolean;
}

function AsNeededCard({ plan, last, loaded }: Props): ReactNode {
    const { t } = useTranslation();
    const name = useMedicineName()(plan);
    const momentText = useMomentText();
    const lastText = last
        ? t('medications.asNeeded.last', { when: momentText(last) })
        : t('medications.asNeeded.notLately', { days: DAYS_SEARCHED });
    const record = useMutation({
        mutationFn: async () => {
            const agreed =
                !isQuickRepeat(last, new Date()) ||
                (await confirm({
                    title: t('medications.asNeeded.again'),
                    message: lastText,
                    confirmLabel: t('medications.asNeeded.againConfirm'),
                }));
            if (agreed) await takeAsNeeded(plan);
        },
    });
    return (
        <Card aria-label={name}>
            <Row
                flush
                icon="bandage"
                tone="info"
                title={name}
                detail={`${plan.doseText} · ${t('medications.repeat.asNeeded')}`}
            />
            {(last || loaded) && <Text>{lastText}</Text>}
            <Button
                compact
                variant="tinted"
                icon="add"
                label={t('medications.asNeeded.record')}
                busy={record.isPending}
                onPress={record.mutate}
            />
        </Card>
    );
}
