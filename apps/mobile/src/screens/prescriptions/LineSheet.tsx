import { confirmLeaving } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import type { PlanEntry } from '@/features/medications/form/planForm';
import { valuesOf } from '@/features/medications/form/valuesOf';
import { usePlanForm } from '@/features/medications/usePlanForm';
import type { Line } from '@/features/prescriptions/lines';
import { printedText } from '@/features/prescriptions/lineWords';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftContext } from '../medications/editor/draft';
import { MedicineFields } from '../medications/editor/MedicineFields';
import { ScheduleFields } from '../medications/editor/ScheduleFields';
import { SupplyFields } from '../medications/editor/SupplyFields';

interface Props {
    line: Line;
    title: string;
    onSave: (entry: PlanEntry) => void;
    onClose: () => void;
}

/** The plan editor's own fields, for a draft that is saved only with the rest. */
export function LineSheet({ line, title, onSave, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const [opened] = useState(() => ({
        ...valuesOf(line.fields),
        mealFollowsTimes: line.fields.meal === null,
        count: String(line.supply?.count ?? ''),
    }));
    const draft = usePlanForm(opened, line.plan ? opened : undefined);
    const { isDirty } = draft.form.formState;
    const save = draft.form.handleSubmit((entry) => {
        onSave(entry);
        onClose();
    });
    const close = async (): Promise<void> => {
        if (!isDirty || (await confirmLeaving())) onClose();
    };
    return (
        <Sheet
            tall
            title={title}
            onClose={close}
            footer={<Button grow label={t('common.done')} onPress={save} />}
        >
            <DraftContext value={draft}>
                <Text variant="detail">{printedText(line)}</Text>
                <MedicineFields planId={line.planId} lastAdded={undefined} />
                <ScheduleFields timeZone={line.plan?.timeZone} />
                <SupplyFields />
            </DraftContext>
        </Sheet>
    );
}
