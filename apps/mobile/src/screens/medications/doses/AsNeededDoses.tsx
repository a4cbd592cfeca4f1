import { Button, Card, Notice, Row, Sheet, Text } from '@/components/ui';
import { useDaysAround, useMomentText } from '@/features/clock/ownerClock';
import { emergencyButton } from '@/features/hotline/emergency';
import {
    bagText,
    doneText,
    doseWords,
    joinParts,
    useDoses,
    useMedicineName,
} from '@/features/medications';
import {
    countText,
    takeAsNeeded,
    useAsNeededPlans,
} from '@/features/medications/asNeeded';
import { useNow } from '@/lib/useNow';
import { useIsCramped } from '@/styles/theme';
import {
    asNeededUse,
    CORRECTABLE_DAYS,
    doseTime,
    verbOf,
    type MedPlan,
} from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineTile } from '../MedicineTile';
import { DoseSheet } from './DoseSheet';

/** A card for each medicine that is taken as needed. */
export function AsNeededDoses({
    onRecord,
}: Pick<Props, 'onRecord'>): ReactNode {
    return useAsNeededPlans().map((plan) => (
        <AsNeededCard key={plan.id} plan={plan} onRecord={onRecord} />
    ));
}

/** Stays at the top of Home, however long the day's list is. */
export function AsNeededButton(): ReactNode {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    const close = (): void => setOpen(false);
    if (useAsNeededPlans().length === 0) return null;
    return (
        <>
            <Button
                compact
                variant="tinted"
                label={t('doses.asNeeded.open')}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Sheet title={t('medications.repeat.asNeeded')} onClose={close}>
                    <AsNeededDoses onRecord={close} />
                </Sheet>
            )}
        </>
    );
}

interface Props {
    plan: MedPlan;
    /** As the button is pressed. */
    onRecord?: () => void;
}

function AsNeededCard({ plan, onRecord }: Props): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const name = useMedicineName()(plan);
    const cramped = useIsCramped();
    const momentText = useMomentText();
    const { doses, status } = useDoses(
        useDaysAround(CORRECTABLE_DAYS),
        plan.id,
    );
    const last = doses.filter((dose) => dose.status === 'taken').at(-1);
    // The last dose may be newer than the screen's clock.
    const use = asNeededUse(
        plan,
        doses,
        new Date(Math.max(now.getTime(), last ? doseTime(last) : 0)),
    );
    const [correcting, setCorrecting] = useState(false);
    const record = useMutation({
        mutationFn: () => {
            onRecord?.();
            return takeAsNeeded(plan, doses);
        },
    });
    return (
        <Card aria-label={name}>
            <Row
                flush
                leading={!cramped && <MedicineTile medicine={plan} />}
                title={name}
                detail={joinParts([
                    doseWords(plan),
                    t('medications.repeat.asNeeded'),
                    bagText(plan),
                ])}
            />
            <Button
                compact
                variant="tinted"
                icon="add"
                label={t('doses.asNeeded.record', {
                    verb: doneText(verbOf(plan)),
                })}
                busy={record.isPending}
                onPress={record.mutate}
            />
            {use && status === 'ready' && (
                <Text variant="rowTitle">{countText(use, plan)}</Text>
            )}
            {use?.reached && (
                <Notice
                    tone="danger"
                    title={t('doses.medical.limitTitle')}
                    message={t('doses.medical.limit')}
                    action={emergencyButton()}
                />
            )}
            {last ? (
                <Row
                    flush
                    title={t('doses.lastTaken', {
                        when: momentText(new Date(doseTime(last))),
                    })}
                    onPress={() => setCorrecting(true)}
                />
            ) : (
                status === 'ready' && (
                    <Text variant="detail">
                        {t('medications.asNeeded.notLately', {
                            days: CORRECTABLE_DAYS,
                        })}
                    </Text>
                )
            )}
            {last && correcting && (
                <DoseSheet
                    doses={[last]}
                    onClose={() => setCorrecting(false)}
                />
            )}
        </Card>
    );
}
