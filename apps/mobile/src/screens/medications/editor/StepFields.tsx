import { ChipsField } from '@/components/form';
import {
    Button,
    Divider,
    IconButton,
    Inline,
    Stack,
    Text,
} from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { useToday } from '@/features/clock/ownerClock';
import { firstDateOf } from '@/features/medications/form/typed';
import { blankStep, setStepDays } from '@/features/medications/form/updates';
import {
    AFTER_LAST_STEP,
    hasAmountsByTime,
} from '@/features/medications/form/values';
import { formatDate, formatDay, formatWeekday } from '@/i18n/dates';
import { useTextScale } from '@/styles/theme';
import { size } from '@/styles/tokens';
import {
    dateSchema,
    daysBetween,
    EVERY_WEEKDAY,
    LIMITS,
    shiftDate,
} from '@medication-reminder/core';
import {
    Children,
    useState,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amounts } from './Amounts';
import { useDraft } from './draft';
import { CountField, StepTextField } from './PlanTextField';

/** Two to a line, where the text leaves room. */
export function Pairs({ children }: PropsWithChildren): ReactNode {
    const flexBasis = size.control * 2.5 * useTextScale();
    return (
        <Inline wrap style={styles.pairs}>
            {Children.map(
                children,
                (child) =>
                    child && (
                        <Stack style={[styles.half, { flexBasis }]}>
                            {child}
                        </Stack>
                    ),
            )}
        </Inline>
    );
}

/** The amounts of a day that has a name. */
function NamedDay({ step, name }: { step: number; name: string }): ReactNode {
    const amounts = <Amounts step={step} label={name} />;
    if (!hasAmountsByTime(useDraft().values)) return amounts;
    return (
        <Stack {...groupNamed(name)}>
            <Text variant="rowTitle">{name}</Text>
            {amounts}
        </Stack>
    );
}

/** Each turn is named by its next date, since "first" means nothing months later. */
export function AlternateSteps(): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const start =
        dateSchema.safeParse(useDraft().values.startDate).data ?? today;
    const gone = Math.max(0, daysBetween(start, today));
    return [gone, gone + 1].map((day) => (
        <NamedDay
            key={day % 2}
            step={day % 2}
            name={t('planEditor.inTurn', {
                day: formatDay(shiftDate(start, day), today),
            })}
        />
    ));
}

export function WeekdaySteps(): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <Pairs>
                {EVERY_WEEKDAY.map((weekday, step) => (
                    <NamedDay
                        key={weekday}
                        step={step}
                        name={formatWeekday(weekday)}
                    />
                ))}
            </Pairs>
            <Text variant="detail">{t('planEditor.zeroHint')}</Text>
        </>
    );
}

function StepDays({ step, label }: { step: number; label: string }): ReactNode {
    const { t } = useTranslation();
    const { values, update } = useDraft();
    return (
        <StepTextField
            label={label}
            inputMode="numeric"
            unit={t('medications.editor.days')}
            value={values.steps[step]!.days}
            path={`steps.${step}.days`}
            onChangeText={(days) => update(setStepDays(values, step, days))}
        />
    );
}

export function CycleDays(): ReactNode {
    const { t } = useTranslation();
    return (
        <Pairs>
            <StepDays step={0} label={t('planEditor.onDays')} />
            <CountField
                name="restDays"
                label={t('planEditor.restDays')}
                unit={t('medications.editor.days')}
            />
        </Pairs>
    );
}

export function TaperSteps(): ReactNode {
    const { t } = useTranslation();
    const { values, update } = useDraft();
    const { steps, afterLastStep } = values;
    const [added, setAdded] = useState<number>();

    function add(): void {
        setAdded(steps.length);
        update({ steps: [...steps, blankStep(steps.at(-1)!.days)] });
    }

    return (
        <>
            {steps.map((_, step) => (
                <TaperStep key={step} step={step} isNew={step === added} />
            ))}
            <Text variant="detail">{t('planEditor.zeroHint')}</Text>
            {steps.length < LIMITS.courseSteps && (
                <Button
                    compact
                    variant="tinted"
                    icon="add"
                    label={t('planEditor.addStep')}
                    onPress={add}
                />
            )}
            <ChipsField
                label={t('planEditor.afterLastStep.label')}
                options={AFTER_LAST_STEP.map((value) => ({
                    value,
                    label: t(`planEditor.afterLastStep.${value}`),
                }))}
                value={afterLastStep}
                onChange={(chosen) => update({ afterLastStep: chosen })}
            />
        </>
    );
}

function TaperStep({
    step,
    isNew,
}: {
    step: number;
    isNew: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const { values, update } = useDraft();
    const { steps, afterLastStep } = values;
    const place = step + 1;
    const name = t('planEditor.step', { place });
    const first = afterLastStep !== 'repeat' && firstDateOf(values, step);
    const goesOn = afterLastStep === 'continue' && place === steps.length;
    return (
        <Stack gap="xs" {...groupNamed(name)}>
            <Divider />
            <Inline style={styles.head}>
                <Text variant="rowTitle">
                    {name}
                    {first && (
                        <Text variant="detail">{` · ${t('planEditor.stepFrom', { day: formatDate(first, 'short') })}`}</Text>
                    )}
                </Text>
                {steps.length > 1 && (
                    <IconButton
                        bare
                        icon="trash-outline"
                        color="textSecondary"
                        label={t('planEditor.removeStep', { place })}
                        onPress={() =>
                            update({
                                steps: steps.filter((_, at) => at !== step),
                            })
                        }
                    />
                )}
            </Inline>
            <Pairs>
                <Amounts
                    step={step}
                    label={t('planEditor.amount')}
                    autoFocus={isNew}
                />
                {!goesOn && (
                    <StepDays step={step} label={t('planEditor.stepDays')} />
                )}
            </Pairs>
        </Stack>
    );
}

const styles = StyleSheet.create({
    pairs: { alignItems: 'flex-start' },
    half: { flexGrow: 1, flexShrink: 1 },
    head: { justifyContent: 'space-between' },
});
