import { Button, Inline, SwitchRow } from '@/components/ui';
import { typedAmounts } from '@/features/medications/form/typed';
import { setAmount, setByTime } from '@/features/medications/form/updates';
import {
    hasAmountsByTime,
    hasTimes,
    type Pattern,
} from '@/features/medications/form/values';
import { DOSE_UNITS } from '@medication-reminder/core';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amounts } from './Amounts';
import { useDraft, usePlanField } from './draft';
import { SelectField } from './SelectField';
import {
    AlternateSteps,
    CycleDays,
    TaperSteps,
    WeekdaySteps,
} from './StepFields';

const USUAL_DOSES = ['half', 'one', 'two'] as const;

/** The usual doses are tablets, so they are offered for these forms, or for none. */
const COUNTED_FORMS = [null, 'tablet', 'capsule', 'sublingual'];

const STEPS: Partial<Record<Pattern, ComponentType>> = {
    alternate: AlternateSteps,
    byWeekday: WeekdaySteps,
    taper: TaperSteps,
};

/** How much: one dose, or those of each step, and each of them perhaps by time. */
export function DoseFields(): ReactNode {
    const { t } = useTranslation();
    const { values, update } = useDraft();
    const Steps = STEPS[values.pattern] ?? OneDose;
    return (
        <>
            <Steps />
            <UnitField />
            {hasTimes(values) && values.times.length > 1 && (
                <SwitchRow
                    flush
                    title={t('planEditor.byTime')}
                    value={values.byTime}
                    onChange={(byTime) => update(setByTime(values, byTime))}
                />
            )}
            {values.pattern === 'cycle' && <CycleDays />}
        </>
    );
}

function OneDose(): ReactNode {
    const { t } = useTranslation();
    const { values, update } = useDraft();
    return (
        <>
            <Amounts
                step={0}
                label={t('medications.editor.dose')}
                hint={t('medications.editor.doseHint')}
            />
            {!hasAmountsByTime(values) &&
                COUNTED_FORMS.includes(values.form) && (
                    <Inline wrap gap="sm">
                        {USUAL_DOSES.map((usual) => {
                            const label = t(
                                `medications.editor.doses.${usual}`,
                            );
                            return (
                                <Button
                                    key={usual}
                                    compact
                                    variant="tinted"
                                    style={{ flexGrow: 1 }}
                                    label={label}
                                    onPress={() =>
                                        update(
                                            setAmount(values, 0, null, label),
                                        )
                                    }
                                />
                            );
                        })}
                    </Inline>
                )}
        </>
    );
}

/** Only while she has typed numbers, and a unit beside none of them. */
function UnitField(): ReactNode {
    const { t } = useTranslation();
    const amounts = typedAmounts(useDraft().values);
    const field = usePlanField('unit');
    if (amounts.length === 0 || amounts.some(({ unit }) => unit)) return null;
    return (
        <SelectField
            label={t('planEditor.unit')}
            options={DOSE_UNITS.map((value) => ({
                value,
                label: t(`planEditor.units.${value}`),
            }))}
            {...field}
        />
    );
}
