import { Button, CheckRow, Notice, Sheet, Stack, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import type { Travel, TravelAnswer } from '@/features/reminders';
import { reasonText } from '@/i18n/reasons';
import { type Dose } from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GapWarning } from '../medications/EditOutcomeNote';

interface Props {
    travel: Travel;
    onClose: () => void;
}

export function TravelSheet({ travel, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const { mustAsk } = travel.review;
    const answers: TravelAnswer[] = mustAsk
        ? ['keep', 'tomorrow', 'today']
        : ['keep', 'today'];
    const [picked, setPicked] = useState<TravelAnswer>('keep');
    const chosen = answers.includes(picked) ? picked : 'keep';
    const gap = chosen === 'keep' ? null : travel.review[chosen].gap;

    const saving = useMutation({
        mutationFn: travel.answer,
        onSuccess: (saved) => saved && onClose(),
    });

    return (
        <Sheet
            title={t('reminders.travel.choose')}
            onClose={onClose}
            footer={
                <Button
                    grow
                    busy={saving.isPending}
                    label={t('common.save')}
                    onPress={() => saving.mutate(chosen)}
                />
            }
        >
            <Text variant="detail">{t('reminders.travel.localClock')}</Text>
            <Stack
                gap="xxs"
                role="radiogroup"
                aria-label={t('reminders.travel.choose')}
            >
                {answers.map((answer) => (
                    <AnswerRow
                        key={answer}
                        travel={travel}
                        answer={answer}
                        chosen={answer === chosen}
                        onChoose={() => setPicked(answer)}
                    />
                ))}
            </Stack>
            {gap && (
                <GapWarning
                    gap={gap}
                    tone={gap.kind === 'short' ? 'danger' : 'warning'}
                />
            )}
            {/* On Android the sheet covers the toast that says so. */}
            {saving.data === false && (
                <Notice tone="danger" message={reasonText('not_saved')} />
            )}
        </Sheet>
    );
}

interface AnswerProps {
    travel: Travel;
    answer: TravelAnswer;
    chosen: boolean;
    onChoose: () => void;
}

function AnswerRow({
    travel: { review, home },
    answer,
    chosen,
    onChoose,
}: AnswerProps): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const outcome = answer === 'keep' ? null : review[answer];
    const next = outcome ? outcome.nextDose : review.keptDose;
    const firstLocal = outcome?.firstLocalDose;
    const when = (dose: Dose): { when: string } => ({
        when: momentText(dose.scheduledAt),
    });
    const lines = [
        next
            ? t('reminders.travel.nextDose', when(next))
            : t('reminders.travel.noDose'),
    ];
    if (firstLocal && firstLocal.scheduledAt !== next?.scheduledAt)
        lines.push(t('reminders.travel.firstLocal', when(firstLocal)));
    const name = outcome && !review.mustAsk ? 'switch' : answer;
    return (
        <CheckRow
            role="radio"
            title={t(`reminders.travel.${name}`, { home })}
            detail={lines.join('\n')}
            value={chosen}
            onChange={onChoose}
        />
    );
}
