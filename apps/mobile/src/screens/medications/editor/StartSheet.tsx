import { Button, Card, CheckRow, Sheet, Stack, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import type { StartQuestion } from '@/features/medications/useSafeEdit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditOutcomeNote } from '../EditOutcomeNote';

const STARTS = ['tomorrow', 'today'] as const;

export function StartSheet({ review, answer }: StartQuestion): ReactNode {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState(review.suggested);
    const title = t('medications.editor.start.title');
    return (
        <Sheet
            title={title}
            onClose={() => answer(null)}
            footer={
                <>
                    <Button
                        grow
                        variant="outline"
                        label={t('common.cancel')}
                        onPress={() => answer(null)}
                    />
                    <Button
                        grow
                        label={t('common.save')}
                        onPress={() => answer(chosen)}
                    />
                </>
            }
        >
            <Text color="textSecondary">
                {t('medications.editor.start.message')}
            </Text>
            <Stack {...groupNamed(title, 'radiogroup')}>
                {STARTS.map((start) => (
                    <Card
                        key={start}
                        tone={start === chosen ? 'primary' : undefined}
                    >
                        <CheckRow
                            flush
                            role="radio"
                            title={t(`medications.editor.start.${start}`)}
                            value={start === chosen}
                            onChange={() => setChosen(start)}
                        />
                        <EditOutcomeNote outcome={review[start]} />
                    </Card>
                ))}
            </Stack>
        </Sheet>
    );
}
