import { PickerField } from '@/components/form';
import { Button, Row, RowGroup, Sheet } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { useMedicineName } from '@/features/medications';
import {
    pauseOrResume,
    pausePlan,
    removePlan,
} from '@/features/medications/planActions';
import { formatDay } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
import {
    dateSchema,
    planState,
    resumesAt,
    toWallClock,
    type MedPlan,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineTile } from '../MedicineTile';

function resumeDate(plan: MedPlan, now: Date): string {
    const at = resumesAt(plan, now);
    return at ? toWallClock(at, plan.timeZone).date : '';
}

/** A paused medicine has no doses, so without this it would be forgotten. */
export function PausedMedicines({ plans }: { plans: MedPlan[] }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const today = useToday();
    const nameOf = useMedicineName();
    const [openId, setOpenId] = useState<string>();
    const paused = plans.filter((plan) => planState(plan, now) === 'paused');
    const open = paused.find(({ id }) => id === openId);
    if (paused.length === 0) return null;
    return (
        <>
            <RowGroup>
                {paused.map((plan) => {
                    const date = resumeDate(plan, now);
                    return (
                        <Row
                            key={plan.id}
                            leading={<MedicineTile medicine={plan} />}
                            title={nameOf(plan)}
                            detail={
                                date
                                    ? t('doses.paused.until', {
                                          day: formatDay(date, today),
                                      })
                                    : t('doses.paused.row')
                            }
                            onPress={() => setOpenId(plan.id)}
                        />
                    );
                })}
            </RowGroup>
            {open && (
                <PausedSheet
                    plan={open}
                    plans={plans}
                    onClose={() => setOpenId(undefined)}
                />
            )}
        </>
    );
}

interface Props {
    plan: MedPlan;
    plans: MedPlan[];
    onClose: () => void;
}

function PausedSheet({ plan, plans, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const saved = resumeDate(plan, now);
    const [date, setDate] = useState(saved);
    const [problem, setProblem] = useState<string>();
    // A failure is told by a toast, which the sheet would cover.
    const run = (action: () => Promise<boolean>): void => {
        onClose();
        void action();
    };
    const saveDate = (): void => {
        const { error } = dateSchema.safeParse(date);
        if (error) setProblem(error.issues[0]!.message);
        else if (date <= toWallClock(now, plan.timeZone).date)
            setProblem('not_ahead');
        else run(() => pausePlan(plan, date));
    };
    return (
        <Sheet title={useMedicineName()(plan)} onClose={onClose}>
            <Button
                label={t('doses.paused.resume')}
                onPress={() => run(() => pauseOrResume(plan, plans))}
            />
            <PickerField
                mode="date"
                label={t('doses.paused.date')}
                value={date}
                error={problem && reasonText(problem, 'doses')}
                onChange={setDate}
            />
            <Button
                variant="outline"
                label={t('doses.paused.saveDate')}
                onPress={saveDate}
            />
            {!!saved && (
                <Button
                    variant="outline"
                    label={t('doses.paused.noDate')}
                    onPress={() => run(() => pausePlan(plan))}
                />
            )}
            <Button
                variant="danger"
                label={t('doses.paused.remove')}
                onPress={() => run(() => removePlan(plan))}
            />
        </Sheet>
    );
}
