import { ChipsField, PickerField } from '@/components/form';
import { Button, Stack, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { useToday } from '@/features/clock/ownerClock';
import { refillProblems } from '@/features/prescriptions/refillForm';
import { formatDate, formatSpan } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import {
    pickUpWindows,
    type PickUpTerms,
    type PickUpWindow,
    type Refill,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const PICK_UPS = [2, 3, 4];

interface Props {
    terms: PickUpTerms;
    onChange: (refills: Refill[]) => void;
}

/** How many pick-ups there are, and the window of each. */
export function RefillFields({ terms, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const { refills } = terms;
    const withLength = (length: number): Refill[] =>
        Array.from(
            { length },
            (_, at) => refills[at] ?? { printed: null, collectedOn: null },
        );
    return (
        <>
            <ChipsField
                label={t('pickUps.form.count')}
                options={PICK_UPS.map((count) => ({
                    value: count,
                    label: t('pickUps.form.times', { count }),
                }))}
                value={refills.length + 1}
                onChange={(count) => onChange(withLength(count - 1))}
            />
            {pickUpWindows(terms).map((window, index) => (
                <WindowFields
                    key={window.number}
                    window={window}
                    refill={refills[index]!}
                    onChange={(refill) =>
                        onChange(
                            refills.map((old, at) =>
                                at === index ? refill : old,
                            ),
                        )
                    }
                />
            ))}
        </>
    );
}

interface WindowProps {
    window: PickUpWindow;
    refill: Refill;
    onChange: (refill: Refill) => void;
}

function WindowFields({ window, refill, onChange }: WindowProps): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const { number, first, last, collectedOn } = window;
    const title = t('pickUps.form.window', { number });
    const problems = refillProblems([refill]);
    const print = (dates: Partial<Refill['printed']>): void =>
        onChange({ ...refill, printed: { first, last, ...dates } });
    return (
        <Stack gap="sm" {...groupNamed(title)}>
            <Stack gap="xxs">
                <Text variant="rowTitle">{title}</Text>
                {collectedOn ? (
                    <Text>
                        {t('pickUps.form.collectedOn', {
                            day: formatDate(collectedOn, 'short'),
                        })}
                    </Text>
                ) : (
                    !refill.printed && <Text>{formatSpan(window, today)}</Text>
                )}
            </Stack>
            {collectedOn ? (
                <Button
                    compact
                    variant="outline"
                    label={t('pickUps.form.notCollected')}
                    onPress={() => onChange({ ...refill, collectedOn: null })}
                />
            ) : refill.printed ? (
                (['first', 'last'] as const).map((end) => {
                    const reason = problems[`0.printed.${end}`];
                    return (
                        <PickerField
                            key={end}
                            mode="date"
                            label={t(`pickUps.form.${end}`)}
                            error={reason && reasonText(reason, 'medications')}
                            value={window[end]}
                            onChange={(date) => print({ [end]: date })}
                        />
                    );
                })
            ) : (
                <Button
                    compact
                    variant="outline"
                    label={t('pickUps.form.printed')}
                    onPress={() => print({})}
                />
            )}
        </Stack>
    );
}
