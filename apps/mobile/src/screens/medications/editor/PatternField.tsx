import { ChipsField } from '@/components/form';
import { choosePattern } from '@/features/medications/form/updates';
import {
    COMMON_PATTERNS,
    OTHER_PATTERNS,
    type Pattern,
} from '@/features/medications/form/values';
import { useRecordOwner } from '@/features/records';
import { toWallClock } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from './ChoiceSheet';
import { useDraft } from './draft';

/** The one question from which every other shape opens. */
export function PatternField(): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    const { values, stored, update } = useDraft();
    const [asking, setAsking] = useState(false);
    const other = OTHER_PATTERNS.find((pattern) => pattern === values.pattern);
    const labelOf = (pattern: Pattern): string =>
        t(`medications.repeat.${pattern}`);
    const choose = (pattern: Pattern): void =>
        update(
            choosePattern(
                values,
                pattern,
                stored,
                toWallClock(new Date(), timeZone),
            ),
        );
    return (
        <>
            <ChipsField<Pattern | 'other'>
                label={t('medications.repeat.label')}
                options={[
                    ...COMMON_PATTERNS.map((value) => ({
                        value,
                        label: labelOf(value),
                    })),
                    {
                        value: 'other',
                        label: other
                            ? `${labelOf(other)}…`
                            : t('planEditor.other'),
                    },
                ]}
                value={other ? 'other' : values.pattern}
                onChange={(value) =>
                    value === 'other' ? setAsking(true) : choose(value)
                }
            />
            {asking && (
                <ChoiceSheet
                    title={t('planEditor.otherTitle')}
                    options={OTHER_PATTERNS.map((value) => ({
                        value,
                        label: labelOf(value),
                        detail: t(`planEditor.examples.${value}`),
                    }))}
                    value={other ?? null}
                    onChange={choose}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
