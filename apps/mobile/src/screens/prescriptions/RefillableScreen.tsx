import { FieldError, PickerField, TextField } from '@/components/form';
import { EmptyNote, WhenLoaded } from '@/components/state';
import {
    Button,
    Card,
    CheckRow,
    Screen,
    Section,
    Stack,
    Text,
} from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { unitText, useMedicineName } from '@/features/medications';
import {
    useRefillEditor,
    type RefillEditor,
} from '@/features/prescriptions/useRefillEditor';
import { useStock, type Stock } from '@/features/prescriptions/useStock';
import { reasonText } from '@/i18n/reasons';
import type { Prescription } from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StartSheet } from '../medications/editor/StartSheet';
import { RefillFields } from './RefillFields';

type Props = StaticScreenProps<{ id?: string } | undefined>;

const errorOf = (reason: string | undefined): string | undefined =>
    reason && reasonText(reason, 'medications');

/** A refillable prescription, typed or scanned earlier. */
export function RefillableScreen({ route: { params } }: Props): ReactNode {
    const { t } = useTranslation();
    const stock = useStock();
    if (stock.status === 'ready')
        return (
            <Form
                stored={stock.prescriptions.find(({ id }) => id === params?.id)}
                stock={stock}
            />
        );
    return (
        <Screen title={t('pickUps.title')}>
            <WhenLoaded status={stock.status} retry={stock.retry} />
        </Screen>
    );
}

function Form({
    stored,
    stock,
}: {
    stored: Prescription | undefined;
    stock: Stock;
}): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const editor = useRefillEditor(stored, stock);
    const { values, entry, problems, question, update } = editor;
    return (
        <Screen
            title={t('pickUps.title')}
            footer={
                <>
                    <FieldError
                        error={
                            Object.keys(problems).length > 0
                                ? t(
                                      problems.totals
                                          ? 'pickUps.form.tickOne'
                                          : 'pickUps.form.mend',
                                  )
                                : undefined
                        }
                    />
                    <Button label={t('common.save')} onPress={editor.save} />
                </>
            }
        >
            <Text color="textSecondary">{t('pickUps.help')}</Text>
            <Card>
                <PickerField
                    mode="date"
                    label={t('pickUps.form.date')}
                    error={errorOf(problems.date)}
                    max={today}
                    value={values.date}
                    onChange={(date) => update({ date })}
                />
                <TextField
                    inputMode="numeric"
                    label={t('pickUps.form.days')}
                    error={errorOf(problems.days)}
                    value={values.days}
                    onChangeText={(days) => update({ days })}
                />
                {entry && (
                    <RefillFields
                        terms={entry}
                        onChange={(refills) => update({ refills })}
                    />
                )}
            </Card>
            <Section title={t('pickUps.form.medicines')}>
                <Medicines {...editor} />
            </Section>
            {stored && (
                <Button
                    variant="danger"
                    icon="trash-outline"
                    label={t('pickUps.form.remove')}
                    onPress={editor.remove}
                />
            )}
            {question && (
                <StartSheet key={question.review.today.plan.id} {...question} />
            )}
        </Screen>
    );
}

function Medicines({
    plans,
    values: { totals },
    problems,
    endsEarly,
    toggle,
    update,
}: RefillEditor): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    if (plans.length === 0)
        return <EmptyNote message={t('pickUps.form.noPlans')} />;
    return (
        <Card>
            {plans.map((plan) => (
                <Stack key={plan.id} gap="xs">
                    <CheckRow
                        flush
                        title={nameOf(plan)}
                        detail={
                            endsEarly(plan)
                                ? t('pickUps.form.endLifted')
                                : undefined
                        }
                        value={plan.id in totals}
                        onChange={() => toggle(plan)}
                    />
                    {plan.id in totals && (
                        <TextField
                            inputMode="decimal"
                            label={t('pickUps.form.total')}
                            aria-label={`${nameOf(plan)} ${t('pickUps.form.total')}`}
                            unit={unitText(plan.unit)}
                            error={errorOf(problems[plan.id])}
                            value={totals[plan.id]}
                            onChangeText={(typed) =>
                                update({
                                    totals: { ...totals, [plan.id]: typed },
                                })
                            }
                        />
                    )}
                </Stack>
            ))}
        </Card>
    );
}
