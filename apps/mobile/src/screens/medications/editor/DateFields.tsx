import { ChipsField, PickerField } from '@/components/form';
import { Chips, Notice } from '@/components/ui';
import {
    chooseEnd,
    COUNTED_FROM_START,
    endOf,
    ENDS,
} from '@/features/medications/form/updates';
import { useRecordOwner } from '@/features/records';
import { useNow } from '@/lib/useNow';
import { shiftDate, toWallClock } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft, usePlanField } from './draft';
import { CountField } from './PlanTextField';

export function StartFields(): ReactNode {
    const { t } = useTranslation();
    const { values, stored } = useDraft();
    const start = usePlanField('startDate');
    const now = toWallClock(useNow(), useRecordOwner().timeZone);
    const label = t('medications.editor.startDate');
    const isDayOne =
        COUNTED_FROM_START.includes(values.pattern) || values.forDays !== null;
    // One press must not restart a course that is under way.
    const isOpen = !stored || stored.pattern !== values.pattern;
    const times =
        values.pattern === 'hourly' ? [values.firstTime] : values.times;
    const isPartlyGone =
        start.value === now.date &&
        times.some((time) => time && time < now.time);
    return (
        <>
            <PickerField
                mode="date"
                label={label}
                hint={isDayOne ? t('planEditor.dayOne') : undefined}
                {...start}
            />
            {isDayOne && isOpen && (
                <>
                    <Chips
                        label={label}
                        options={[
                            { value: now.date, label: t('common.today') },
                            {
                                value: shiftDate(now.date, 1),
                                label: t('common.tomorrow'),
                            },
                        ]}
                        value={start.value}
                        onChange={start.onChange}
                    />
                    {isPartlyGone && (
                        <Notice message={t('planEditor.dayOneGone')} />
                    )}
                </>
            )}
        </>
    );
}

export function EndFields(): ReactNode {
    const { t } = useTranslation();
    const { values, stored, update } = useDraft();
    const end = usePlanField('endDate');
    const [autoFocus, setAutoFocus] = useState(false);
    const ends = ENDS.filter(
        (each) => each !== 'doseCount' || values.pattern !== 'asNeeded',
    );
    return (
        <>
            <ChipsField
                label={t('planEditor.ends.label')}
                options={ends.map((value) => ({
                    value,
                    label: t(`planEditor.ends.${value}`),
                }))}
                value={endOf(values)}
                onChange={(chosen) => {
                    setAutoFocus(true);
                    update(chooseEnd(values, chosen));
                }}
            />
            {values.forDays !== null && (
                <CountField
                    name="forDays"
                    autoFocus={autoFocus}
                    label={t('planEditor.forDays')}
                    hint={t('planEditor.forDaysHint')}
                    unit={t('medications.editor.days')}
                />
            )}
            {values.doseCount !== null && (
                <CountField
                    name="doseCount"
                    autoFocus={autoFocus}
                    label={t('planEditor.doseCount')}
                    hint={t(
                        `planEditor.doseCountHints.${stored ? 'stored' : 'new'}`,
                    )}
                    unit={t('planEditor.doses')}
                />
            )}
            {end.value !== null && (
                <PickerField
                    mode="date"
                    label={t('medications.editor.endDate')}
                    hint={t('medications.editor.endDateHint')}
                    {...end}
                    value={end.value}
                />
            )}
        </>
    );
}
