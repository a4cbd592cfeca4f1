import { Button, CheckRow, Sheet, Stack } from '@/components/ui';
import { useMedicineName } from '@/features/medications';
import { listText } from '@/i18n/lists';
import type { MedPlan } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    plans: MedPlan[];
    /** Unset shows all. */
    planId: string | undefined;
    onChange: (planId: string | undefined) => void;
}

export function MedicineFilter({ plans, planId, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    const [open, setOpen] = useState(false);
    const title = t('medications.history.filter');
    const all = {
        id: undefined,
        name: t('medications.history.all'),
        detail: '',
    };
    const options = [
        all,
        ...[...plans]
            .sort((a, b) => Number(a.removed) - Number(b.removed))
            .map((plan) => ({
                id: plan.id,
                name: nameOf(plan),
                detail: plan.removed
                    ? t('medications.history.removed')
                    : listText([plan.doseText, ...plan.times]),
            })),
    ];
    return (
        <>
            <Button
                compact
                variant="outline"
                icon="funnel-outline"
                label={(options.find(({ id }) => id === planId) ?? all).name}
                accessibilityHint={title}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Sheet title={title} onClose={() => setOpen(false)}>
                    <Stack role="radiogroup" aria-label={title}>
                        {options.map(({ id, name, detail }) => (
                            <CheckRow
                                key={id ?? 'all'}
                                flush
                                role="radio"
                                title={name}
                                detail={detail}
                                value={id === planId}
                                onChange={() => {
                                    setOpen(false);
                                    onChange(id);
                                }}
                            />
                        ))}
                    </Stack>
                </Sheet>
            )}
        </>
    );
}
