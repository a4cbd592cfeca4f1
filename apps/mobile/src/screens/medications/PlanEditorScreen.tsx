import { MessageCard, WhenLoaded } from '@/components/state';
import { Button, Later, Screen } from '@/components/ui';
import { medicinesQuery } from '@/features/catalog/queries';
import { useMedicineName, usePlans } from '@/features/medications';
import {
    usePlanEditor,
    type EditorSubject,
} from '@/features/medications/usePlanEditor';
import { usePhoto } from '@/features/photos/photos';
import { isUnderstood } from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateNotice } from '../sync/UpdateNotice';
import { AboutFields } from './editor/AboutFields';
import { DraftContext } from './editor/draft';
import { EditorCard } from './editor/EditorCard';
import { EditorFooter } from './editor/EditorFooter';
import { MedicineFields } from './editor/MedicineFields';
import { ScheduleFields } from './editor/ScheduleFields';
import { StartSheet } from './editor/StartSheet';
import { SupplyFields } from './editor/SupplyFields';
import { TwoWeeks } from './editor/TwoWeeks';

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
    const photo = usePhoto(plan?.id);
    const [added, setAdded] = useState<string[]>([]);
    const title = t(
        params?.planId ? 'medications.editor.editTitle' : 'medications.add',
    );
    if (plan && !isUnderstood(plan))
        return (
            <Screen title={title}>
                <UpdateNotice plans={[plan]} />
            </Screen>
        );
    if (photo.loading) return <Screen title={title} />;
    if (plan || !params?.planId)
        return (
            <Later meanwhile={<Screen title={title} />}>
                <PlanEditor
                    title={title}
                    key={`${plan?.id ?? medicine?.id} ${added.length}`}
                    plan={plan}
                    medicine={added.length > 0 ? undefined : medicine}
                    photo={photo.uri}
                    lastAdded={added.at(-1)}
                    onAdded={(name) => setAdded([...added, name])}
                />
            </Later>
        );
    return (
        <Screen title={title}>
            <WhenLoaded {...load}>
                <MessageCard
                    icon="capsule"
                    title={t('medications.editor.gone')}
                />
            </WhenLoaded>
        </Screen>
    );
}

interface EditorProps extends EditorSubject {
    title: string;
    /** Opens a blank editor for the next bag. */
    onAdded: (name: string) => void;
    lastAdded: string | undefined;
}

function PlanEditor({
    title,
    onAdded,
    lastAdded,
    ...subject
}: EditorProps): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    const { plan } = subject;
    const { draft, preview, question, save, remove } = usePlanEditor(subject);
    return (
        <DraftContext value={draft}>
            <Screen
                title={title}
                footer={
                    <EditorFooter preview={preview} onSave={() => save()} />
                }
            >
                <EditorCard
                    icon="capsule"
                    title={t('medications.editor.medicine')}
                >
                    <MedicineFields planId={plan?.id} lastAdded={lastAdded} />
                    <AboutFields />
                </EditorCard>
                <EditorCard
                    icon="alarm"
                    tone="secondary"
                    title={t('medications.editor.schedule')}
                >
                    <ScheduleFields timeZone={plan?.timeZone} />
                    {preview && <TwoWeeks {...preview} />}
                </EditorCard>
                <EditorCard
                    icon="cube"
                    tone="warning"
                    title={t('medications.editor.supply')}
                >
                    <SupplyFields />
                </EditorCard>
                {plan ? (
                    <Button
                        variant="danger"
                        icon="trash-outline"
                        label={t('medications.editor.remove')}
                        onPress={remove}
                    />
                ) : (
                    <Button
                        variant="outline"
                        icon="add"
                        label={t('planEditor.saveAndAdd')}
                        onPress={() =>
                            save(() => onAdded(nameOf(draft.values.medicine)))
                        }
                    />
                )}
                {question && <StartSheet {...question} />}
            </Screen>
        </DraftContext>
    );
}
