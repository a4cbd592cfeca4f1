import {
    Button,
    Card,
    CheckRow,
    Notice,
    Sheet,
    Stack,
    Text,
} from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useMedicineName } from '@/features/medications';
import { useTravelAnswers, type Travel } from '@/features/reminders';
import { formatDuration } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import {
    doseTime,
    type MedicineJourney,
    type TravelAnswer,
} from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
    EditOutcomeNote,
    useNextDoseText,
} from '../medications/EditOutcomeNote';

const ANSWERS = ['keep', 'later', 'today'] as const;

interface Props {
    travel: Travel;
    onClose: () => void;
}

/** Short gaps come first, then whatever else is unusual. */
function urgencyOf({ gap, day }: MedicineJourney): number {
    return Number(gap?.kind === 'short') + Number(!!(gap ?? day));
}

export function TravelSheet({ travel, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const { medicines, answer } = useTravelAnswers(travel);
    const [chosen, setChosen] = useState<TravelAnswer>(
        travel.switching ? 'later' : 'keep',
    );
    const saving = useMutation({
        mutationFn: answer,
        onSuccess: (saved) => saved && onClose(),
    });
    const under = (choice: TravelAnswer): MedicineJourney[] =>
        medicines?.map((medicine) => medicine[choice]) ?? [];
    const nextUnder = (choice: TravelAnswer): string | undefined => {
        const [first] = under(choice)
            .flatMap(({ nextDose }) => nextDose?.scheduledAt ?? [])
            .sort();
        return first && t('medications.nextDose', { when: momentText(first) });
    };

    return (
        <Sheet
            title={t('reminders.travel.choose')}
            onClose={onClose}
            footer={
                <Button
                    grow
                    busy={saving.isPending || !medicines}
                    label={t('common.save')}
                    onPress={() => saving.mutate(chosen)}
                />
            }
        >
            {/* On Android the sheet covers the toast that says so. */}
            {saving.data === false && (
                <Notice tone="danger" message={reasonText('not_saved')} />
            )}
            <Text variant="detail">{t('reminders.travel.localClock')}</Text>
            <Stack
                gap="xxs"
                role="radiogroup"
                aria-label={t('reminders.travel.choose')}
            >
                {ANSWERS.map((choice) => (
                    <CheckRow
                        key={choice}
                        role="radio"
                        title={t(`reminders.travel.${choice}`, {
                            home: travel.home,
                        })}
                        detail={nextUnder(choice)}
                        value={choice === chosen}
                        onChange={() => setChosen(choice)}
                    />
                ))}
            </Stack>
            {under(chosen)
                .sort((a, b) => urgencyOf(b) - urgencyOf(a))
                .map((medicine) => (
                    <MedicineCard
                        key={medicine.plan.id}
                        medicine={medicine}
                        switchesFrom={chosen === 'keep' ? null : travel.home}
                    />
                ))}
        </Sheet>
    );
}

interface CardProps {
    medicine: MedicineJourney;
    /** The zone that it leaves, if it does. */
    switchesFrom: string | null;
}

function MedicineCard({ medicine, switchesFrom }: CardProps): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const nextDoseText = useNextDoseText();
    const { plan, lastDose, nextDose, firstLocalDose } = medicine;
    const name = useMedicineName()(plan);
    const lastDue =
        lastDose?.status === 'held' ? 'edits.lastHeld' : 'edits.lastDue';
    const lines = [
        lastDose &&
            t(lastDose.status === 'taken' ? 'edits.lastTaken' : lastDue, {
                when: momentText(new Date(doseTime(lastDose))),
            }),
        nextDoseText(nextDose),
        lastDose &&
            nextDose &&
            t('edits.apart', {
                gap: formatDuration(doseTime(nextDose) - doseTime(lastDose)),
            }),
        switchesFrom &&
            nextDose?.id !== firstLocalDose?.id &&
            (firstLocalDose
                ? t('reminders.travel.firstLocal', {
                      when: momentText(firstLocalDose.scheduledAt),
                  })
                : t('reminders.travel.staysHome', { home: switchesFrom })),
    ];
    return (
        <Card aria-label={name}>
            <Stack gap="xxs">
                <Text variant="rowTitle">{name}</Text>
                <Text>{lines.filter(Boolean).join('\n')}</Text>
            </Stack>
            <EditOutcomeNote outcome={medicine} />
        </Card>
    );
}
