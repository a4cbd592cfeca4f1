import {
    Button,
    Card,
    Inline,
    Notice,
    Pill,
    Row,
    Stack,
    Text,
} from '@/components/ui';
import { useMedicineName } from '@/features/medications';
import {
    isKept,
    type Answers,
    type Line,
} from '@/features/prescriptions/lines';
import {
    detailText,
    dosingText,
    planText,
    printedText,
} from '@/features/prescriptions/lineWords';
import { listText } from '@/i18n/lists';
import { useIsCramped } from '@/styles/theme';
import type { Tone } from '@/styles/tokens';
import { blanksOf } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineTile } from '../medications/MedicineTile';
import { LineSheet } from './LineSheet';

interface Props {
    line: Line;
    days: number;
    onAnswer: (answers: Answers) => void;
}

const TONES: Record<Line['verdict'], Tone> = {
    new: 'info',
    same: 'success',
    changed: 'warning',
    unclear: 'warning',
    added: 'neutral',
    skipped: 'neutral',
};

export function LineCard({ line, days, onAnswer }: Props): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    const cramped = useIsCramped();
    const [editing, setEditing] = useState(false);
    const { draft, plan, fields, verdict, question, overlaps } = line;
    // Until she has answered, another brand goes by its own name.
    const medicine = question === 'brand' ? draft.fields : fields;
    const name =
        (medicine.medicineId ?? medicine.customName)
            ? nameOf(medicine)
            : t('scan.unknownDrug');
    const title = [name, medicine.strength].filter(Boolean).join(' ');
    const shown = question ? 'unclear' : verdict;
    return (
        <Card aria-label={title} stripe={question ? 'warning' : undefined}>
            <Row
                flush
                title={title}
                leading={
                    !cramped && (
                        <MedicineTile
                            medicine={{
                                ...medicine,
                                look: question === 'brand' ? null : fields.look,
                            }}
                        />
                    )
                }
                trailing={
                    <Pill
                        tone={TONES[shown]}
                        label={t(`scan.verdicts.${shown}`)}
                    />
                }
            />
            {isKept(line) && verdict !== 'unclear' && (
                <Stack gap="xxs">
                    <Text variant="rowTitle">{dosingText(line, days)}</Text>
                    <Text variant="detail">
                        {question === 'blanks'
                            ? printedText(line)
                            : detailText(line)}
                    </Text>
                    {plan && verdict === 'changed' && (
                        <Text variant="detail">
                            {t('scan.before', { plan: planText(plan) })}
                        </Text>
                    )}
                </Stack>
            )}
            {isKept(line) && overlaps.length > 0 && (
                <Notice
                    tone="warning"
                    icon="copy"
                    message={t('scan.overlap', {
                        names: listText(overlaps.map(nameOf)),
                    })}
                />
            )}
            {question && (
                <Question
                    line={line}
                    onAnswer={onAnswer}
                    onEdit={() => setEditing(true)}
                />
            )}
            {verdict !== 'added' && (
                <Inline wrap gap="sm">
                    {isKept(line) && !question && (
                        <Button
                            grow
                            compact
                            variant="tinted"
                            label={t('common.edit')}
                            onPress={() => setEditing(true)}
                        />
                    )}
                    <Button
                        grow
                        compact
                        variant="quiet"
                        label={t(isKept(line) ? 'scan.skip' : 'scan.include')}
                        onPress={() => onAnswer({ skipped: isKept(line) })}
                    />
                </Inline>
            )}
            {editing && (
                <LineSheet
                    line={line}
                    title={title}
                    onSave={(entry) => onAnswer({ entry })}
                    onClose={() => setEditing(false)}
                />
            )}
        </Card>
    );
}

function Question({
    line,
    onAnswer,
    onEdit,
}: Omit<Props, 'days'> & { onEdit: () => void }): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    const { plan, question, draft } = line;
    const choice = (label: string, onPress: () => void): ReactNode => (
        <Button compact variant="outline" label={label} onPress={onPress} />
    );
    if (!plan) {
        const blanks = listText(
            blanksOf(draft).map((blank) => t(`scan.blanks.${blank}`)),
        );
        return (
            <Notice
                tone="warning"
                icon="help-circle"
                message={t('scan.blanks.message', { blanks })}
            >
                {choice(t('scan.blanks.fill'), onEdit)}
            </Notice>
        );
    }
    return question === 'brand' ? (
        <Notice
            tone="warning"
            icon="copy"
            message={t('scan.brand.message', { name: nameOf(plan) })}
        >
            {choice(t('scan.brand.replace'), () =>
                onAnswer({ brand: 'replace' }),
            )}
            {choice(t('scan.brand.both'), () => onAnswer({ brand: 'both' }))}
        </Notice>
    ) : (
        <Notice
            tone="warning"
            icon="help-circle"
            title={t('scan.compare.title')}
            message={planText(plan)}
        >
            {choice(t('scan.compare.same'), () =>
                onAnswer({ unchanged: true }),
            )}
            {choice(t('scan.compare.changed'), onEdit)}
        </Notice>
    );
}
