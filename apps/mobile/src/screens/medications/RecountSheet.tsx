import { FormTextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { supplyEdit, unitText, type PlanCount } from '@/features/medications';
import { recountSchema } from '@/features/medications/form/readSupply';
import { saveAndTell } from '@/features/records/saveAndTell';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Props extends PlanCount {
    name: string;
    onClose: () => void;
}

export function RecountSheet({
    name,
    plan: { id, unit },
    supply: { unitsPerDose },
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation();
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(recountSchema(unit)),
        defaultValues: { count: '' },
    });
    const save = handleSubmit(async ({ count }) => {
        const edit = supplyEdit(id, { count, unitsPerDose });
        if (await saveAndTell([edit], t('common.saved'))) onClose();
        else setError('count', { message: 'not_saved' });
    });
    return (
        <Sheet
            opensKeyboard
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
                unit={unitText(unit)}
                label={t('medications.supply.count')}
                hint={t('medications.supply.countHint')}
            />
        </Sheet>
    );
}
