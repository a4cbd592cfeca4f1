import { Button, Card, Text } from '@/components/ui';
import { vitalName } from '@/features/vitals/words';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type {
    DateOrder,
    ImportQuestion,
    VitalType,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    question: ImportQuestion;
    onAnswer: (answer: string | number) => void;
}

function choiceText(
    { about }: ImportQuestion,
    { answer, date }: ImportQuestion['choices'][number],
): string {
    if (date) return formatDate(date, 'full');
    if (about === 'dateOrder')
        return i18n.t(`imports.orders.${answer as DateOrder}`);
    return about === 'vital' ? vitalName(answer as VitalType) : String(answer);
}

export function QuestionCard({ question, onAnswer }: Props): ReactNode {
    const { t } = useTranslation();
    const { about, example, choices } = question;
    return (
        <Card>
            <Text variant="panelTitle">
                {t(`imports.questions.${about}`, { example })}
            </Text>
            <Text color="textSecondary">{t('imports.questionHelp')}</Text>
            {choices.map((choice) => (
                <Button
                    key={choice.answer}
                    variant="outline"
                    label={choiceText(question, choice)}
                    onPress={() => onAnswer(choice.answer)}
                />
            ))}
        </Card>
    );
}
