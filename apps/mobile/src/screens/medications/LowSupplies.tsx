import { FormTextField } from '@/components/form';
import { Button, Notice, Row, RowGroup, Sheet } from '@/components/ui';
import {
    supplyEdit,
    useMedicineName,
    useSupplies,
    useSupplyText,
    type SupplyLevel,
} from '@/features/medications';
import {
    supplyFormSchema,
    supplyValuesOf,
} from '@/features/medications/planForm';
import { saveAndTell } from '@/features/records/saveAndTell';
import { useNow } from '@/lib/useNow';
import { zodResolver } from '@hookform/resolvers/zod';
import { isInUse, type MedPlan } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Shortage {
    name: string;
    level: SupplyLevel;
}

/** One notice for all, since medicines collected together run out together. */
export function LowSupplies({ plans }: { plans: MedPlan[] }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const nameOf = useMedicineName();
    const supplyText = useSupplyText();
    const levels = useSupplies(plans);
    const [recounting, setRecounting] = useState<Shortage>();
    const shortages = plans.flatMap((plan) => {
        const level = levels.get(plan.id);
        return level?.low && isInUse(plan, now)
            ? { name: nameOf(plan), level }
            : [];
    });
    return (
        <>
            {shortages.length > 0 && (
                <Notice
                    tone="warning"
                    icon="cube"
                    title={t('medications.supply.low')}
                    message={t('medications.supply.lowHelp')}
                >
                    <RowGroup>
                        {shortages.map((shortage) => (
                            <Row
                                key={shortage.level.id}
                                title={shortage.name}
                                detail={supplyText(shortage.level)}
                                onPress={() => setRecounting(shortage)}
                            />
                        ))}
                    </RowGroup>
                </Notice>
            )}
            {recounting && (
                <RecountSheet
                    {...recounting}
                    onClose={() => setRecounting(undefined)}
                />
            )}
        </>
    );
}

function RecountSheet({
    name,
    level,
    onClose,
}: Shortage & { onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(supplyFormSchema),
        defaultValues: { ...supplyValuesOf(level), count: '' },
    });
    const save = handleSubmit(async (counted) => {
        if (
            await saveAndTell(
                [supplyEdit(level.id, counted)],
                t('common.saved'),
            )
        )
            onClose();
        else setError('count', { message: 'not_saved' });
    });
    return (
        <Sheet
            title={name}
            onClose={onClose}
            footer={<Button grow label={t('common.save')} onPress={save} />}
        >
            <FormTextField
                control={control}
                name="count"
                area="medications"
                large
                autoFocus
                inputMode="decimal"
                label={t('medications.supply.count')}
                hint={t('medications.supply.countHint')}
            />
        </Sheet>
    );
}
