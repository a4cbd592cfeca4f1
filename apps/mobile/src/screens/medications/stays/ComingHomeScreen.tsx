import { FieldError, MomentField } from '@/components/form';
import { MessageCard, WhenLoaded } from '@/components/state';
import {
    Button,
    Card,
    Chips,
    Notice,
    Row,
    Screen,
    Text,
} from '@/components/ui';
import {
    scheduleLines,
    useMedicineName,
    usePlans,
    useStays,
} from '@/features/medications';
import { hasSteps, placeText } from '@/features/medications/courseQuestions';
import { comeHome } from '@/features/medications/stayActions';
import { usePastMoment } from '@/features/medications/usePastMoment';
import { reasonText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
import {
    coursePlaceAt,
    isInUse,
    type MedPlan,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineTile } from '../MedicineTile';

const CHOICES = ['continue', 'change', 'stop'] as const;

interface Answer {
    choice: (typeof CHOICES)[number];
    /** How many the plan had when she first answered. */
    revisions: number;
}

function problemOf(plan: MedPlan, answer: Answer | undefined): string | null {
    if (!answer) return 'unanswered';
    const isAsItWas = plan.revisions.length === answer.revisions;
    return answer.choice === 'change' && isAsItWas ? 'unchanged' : null;
}

/** Goes through each medicine. The stay lasts, and nothing rings, until all are answered. */
export function ComingHomeScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useNow();
    const nameOf = useMedicineName();
    const { stays, current } = useStays();
    const { plans: all, ...load } = usePlans();
    const plans = all.filter((plan) => isInUse(plan, now));
    const moment = usePastMoment();
    const [answers, setAnswers] = useState<Record<string, Answer>>({});
    const [tried, setTried] = useState(false);
    const unanswered = plans.filter(({ id }) => !answers[id]);
    const incomplete = plans.some((plan) => problemOf(plan, answers[plan.id]));

    const answer = (
        { id, revisions }: MedPlan,
        choice: Answer['choice'],
    ): void => {
        setAnswers((given) => ({
            ...given,
            [id]: { revisions: revisions.length, ...given[id], choice },
        }));
        if (choice === 'change')
            navigation.navigate('PlanEditor', { planId: id });
    };
    const goHome = (): void =>
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    const save = async (): Promise<void> => {
        setTried(true);
        const at = moment.read((time) =>
            time > new Date(current!.from) ? null : 'end_before_start',
        );
        if (!at || incomplete) return;
        const stopped = plans.filter(
            ({ id }) => answers[id]?.choice === 'stop',
        );
        if (await comeHome(stays, stopped, at)) goHome();
    };

    if (!current)
        return (
            <Screen title={t('stays.home.title')}>
                <MessageCard
                    icon="home"
                    title={t('stays.home.over')}
                    action={{ label: t('common.ok'), onPress: goHome }}
                />
            </Screen>
        );
    const footer = load.status === 'ready' && (
        <>
            {tried && (incomplete || !!moment.problem) && (
                <FieldError error={reasonText('check', 'stays')} />
            )}
            <Button label={t('stays.home.save')} onPress={save} />
        </>
    );
    return (
        <Screen title={t('stays.home.title')} footer={footer}>
            <Notice message={t('stays.medical.review')} />
            <Card>
                <Text variant="rowTitle">{t('stays.to')}</Text>
                <MomentField
                    {...moment.field}
                    error={
                        moment.problem && reasonText(moment.problem, 'stays')
                    }
                />
            </Card>
            <WhenLoaded {...load}>
                {plans.map((plan) => {
                    const problem = tried && problemOf(plan, answers[plan.id]);
                    return (
                        <Card key={plan.id} aria-label={nameOf(plan)}>
                            <Row
                                flush
                                leading={<MedicineTile medicine={plan} />}
                                title={[nameOf(plan), plan.strength]
                                    .join(' ')
                                    .trim()}
                                detail={scheduleLines(plan).join('\n')}
                            />
                            {hasSteps(plan) && (
                                <Text color="primary">
                                    {placeText(
                                        coursePlaceAt(plan, [], now),
                                        now,
                                    )}
                                </Text>
                            )}
                            <Chips
                                label={t('stays.home.question')}
                                options={CHOICES.map((value) => ({
                                    value,
                                    label: t(`stays.home.choices.${value}`),
                                }))}
                                value={answers[plan.id]?.choice}
                                onChange={(choice) => answer(plan, choice)}
                            />
                            {problem && (
                                <FieldError
                                    error={reasonText(problem, 'stays')}
                                />
                            )}
                        </Card>
                    );
                })}
                {unanswered.length > 1 && (
                    <Button
                        variant="tinted"
                        label={t(
                            unanswered.length < plans.length
                                ? 'stays.home.rest'
                                : 'stays.home.all',
                        )}
                        onPress={() =>
                            unanswered.forEach((plan) =>
                                answer(plan, 'continue'),
                            )
                        }
                    />
                )}
                <Button
                    variant="outline"
                    icon="add"
                    label={t('stays.home.add')}
                    onPress={() => navigation.navigate('PlanEditor')}
                />
            </WhenLoaded>
        </Screen>
    );
}
