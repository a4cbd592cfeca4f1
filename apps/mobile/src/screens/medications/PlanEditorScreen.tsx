import { MessageCard, WhenLoaded } from '@/components/state';
import { Button, Screen } from '@/components/ui';
import { medicinesQuery } from '@/features/catalog/queries';
import { usePlans } from '@/features/medications';
import { usePlanEditor } from '@/features/medications/usePlanEditor';
import {
    isUnderstood,
    type Medicine,
    type MedPlan,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateNotice } from '../sync/UpdateNotice';
import { EditorCard } from './editor/EditorCard';
import { EditorFooter } from './editor/EditorFooter';
import { MedicineFields } from './editor/MedicineFields';
import { NextDoses } from './editor/NextDoses';
import { ScheduleFields } from './editor/ScheduleFields';
import { StartSheet } from './editor/StartSheet';
import { SupplyFields } from './editor/SupplyFields';

type Props = StaticScreenProps<
    { planId?: string; medicineId?: string } | undefined
>;

export function PlanEditorScreen({ route: { params } }: Props): ReactNode {
    const { t } = useTranslation();
    const { plans, ...load } = usePlans();
    const plan = plans.find(
        ({ id, removed }) => id === params?.planId && !removed,
    );
    const medicine = useQuery(medicinesQuery).data?.find(
        ({ id }) => id === params?.medicineId,
    );
    if (plan && !isUnderstood(plan))
        return (
            <Screen title={t('medications.editor.editTitle')}>
                <UpdateNotice plans={[plan]} />
            </Screen>
        );
    if (plan || !params?.planId)
        return (
            <PlanEditor
                key={plan?.id ?? medicine?.id}
                plan={plan}
                medicine={medicine}
            />
        );
    return (
        <Screen title={t('medications.editor.editTitle')}>
            <WhenLoaded {...load}>
                <MessageCard
                    icon="capsule"
                    title={t('medications.editor.gone')}
                />
            </WhenLoaded>
        </Screen>
    );
}

interface EditorProps {
    plan: MedPlan | undefined;
    medicine: Medicine | undefined;
}

function PlanEditor({ plan, medicine }: EditorProps): ReactNode {
    const { t } = useTranslation();
    const { form, preview, question, save, remove } = usePlanEditor(
        plan,
        medicine,
    );
    return (
        <Screen
            title={t(plan ? 'medications.editor.editTitle' : 'medications.add')}
            footer={
                <EditorFooter
                    control={form.control}
                    preview={preview}
                    onSave={save}
                />
            }
        >
            <EditorCard icon="capsule" title={t('medications.editor.medicine')}>
                <MedicineFields form={form} planId={plan?.id} />
            </EditorCard>
            <EditorCard
                icon="alarm"
                tone="secondary"
                title={t('medications.editor.schedule')}
            >
                <ScheduleFields form={form} timeZone={plan?.timeZone} />
                {preview && <NextDoses {...preview} />}
            </EditorCard>
            <EditorCard
                icon="cube"
                tone="warning"
                title={t('medications.editor.supply')}
            >
                <SupplyFields control={form.control} />
            </EditorCard>
            {plan && (
                <Button
                    variant="danger"
                    icon="trash-outline"
                    label={t('medications.editor.remove')}
                    onPress={remove}
                />
            )}
            {question && <StartSheet {...question} />}
        </Screen>
    );
}
