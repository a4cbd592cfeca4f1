import { unitText } from '@/features/medications';
import {
    amountFieldsOf,
    readAmountIn,
    unitOf,
} from '@/features/medications/form/typed';
import { setAmount } from '@/features/medications/form/updates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from './draft';
import { StepTextField } from './PlanTextField';

interface Props {
    step: number;
    /** Of the one amount for all times. */
    label: string;
    hint?: string;
    autoFocus?: boolean;
}

/** A step's amount, or one for each time. The unit shows beside a number that has none. */
export function Amounts({ step, label, hint, autoFocus }: Props): ReactNode {
    const { t } = useTranslation();
    const { values, update } = useDraft();
    const unit = unitOf(values);
    return amountFieldsOf(values, step).map(({ path, text, times }, index) => {
        const forAll = path === 'amount';
        const isBare = readAmountIn(text, unit)?.unit === null;
        return (
            <StepTextField
                key={path}
                label={
                    forAll
                        ? label
                        : t('planEditor.amountAt', { time: times[0] })
                }
                hint={forAll ? hint : undefined}
                unit={isBare ? unitText(unit) : undefined}
                autoFocus={autoFocus && index === 0}
                autoCorrect={false}
                selectTextOnFocus
                value={text}
                path={`steps.${step}.${path}`}
                onChangeText={(typed) =>
                    update(
                        setAmount(values, step, forAll ? null : index, typed),
                    )
                }
            />
        );
    });
}
