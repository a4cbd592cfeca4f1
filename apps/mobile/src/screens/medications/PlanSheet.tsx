import {
    Button,
    IconTile,
    Inline,
    Notice,
    Sheet,
    Stack,
    Text,
    type IconName,
} from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import {
    useDaysAround,
    useMomentText,
    useToday,
} from '@/features/clock/ownerClock';
import {
    doseWords,
    lookText,
    scheduleLines,
    useMedicineName,
    usePlans,
    useStays,
    type SupplyLevel,
} from '@/features/medications';
import { pauseOrResume } from '@/features/medications/planActions';
import { usePhoto } from '@/features/photos/photos';
import { useRecords } from '@/features/records';
import { formatDay } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { useNow } from '@/lib/useNow';
import { radius, size, type Tone } from '@/styles/tokens';
import {
    formOf,
    nextDoses,
    planState,
    rangeOfMarks,
    type MedPlan,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MedicineTile } from './MedicineTile';
import { PlanPills } from './PlanPills';
import { SupplyBar } from './SupplyBar';
import { ZoneNote } from './ZoneNote';

interface Props {
    plan: MedPlan;
    level: SupplyLevel | undefined;
    onRecount: () => void;
    onClose: () => void;
}

/** All that is known of one medicine, with what can be done about it. */
export function PlanSheet({
    plan,
    level,
    onRecount,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const { plans } = usePlans();
    const state = planState(plan, useNow());
    const { meal, purpose, instructions, course } = plan;

    function edit(): void {
        onClose();
        navigation.navigate('PlanEditor', { planId: plan.id });
    }

    function switchPlan(): void {
        // The sheet would cover Undo.
        onClose();
        void pauseOrResume(plan, plans);
    }

    return (
        <Sheet
            title={useMedicineName()(plan)}
            onClose={onClose}
            footer={
                <>
                    {state !== 'ended' && (
                        <Button
                            grow
                            variant="outline"
                            icon={state === 'paused' ? 'play' : 'pause'}
                            label={t(
                                state === 'paused'
                                    ? 'planList.resume'
                                    : 'planList.pause',
                            )}
                            onPress={switchPlan}
                        />
                    )}
                    <Button
                        grow
                        icon="create-outline"
                        label={t('common.edit')}
                        onPress={edit}
                    />
                </>
            }
        >
            <Appearance plan={plan} />
            <PlanPills plan={plan} low={!!level?.low} />
            {state === 'paused' && (
                <Notice
                    tone="warning"
                    message={t('medications.plan.pausedHelp')}
                />
            )}
            <Fact icon="alarm" tone="secondary" label={t('planList.howToTake')}>
                {scheduleLines(plan).map((line) => (
                    <Text key={line} variant="rowTitle">
                        {line}
                    </Text>
                ))}
                {meal && <Text>{t(`dosing.meals.${meal}`)}</Text>}
                {course && course.steps.length > 1 && (
                    <Text variant="detail">
                        {t('planList.began', {
                            day: formatDay(plan.startDate, today),
                        })}
                    </Text>
                )}
                <NextAmount plan={plan} />
                <ZoneNote timeZone={plan.timeZone} />
            </Fact>
            {purpose && (
                <Fact
                    icon="heart"
                    tone="success"
                    label={t('planEditor.about.purpose')}
                >
                    <Text>{purpose}</Text>
                </Fact>
            )}
            {instructions && (
                <Fact
                    icon="document-text"
                    tone="info"
                    label={t('planEditor.about.instructions')}
                >
                    <Text>{instructions}</Text>
                </Fact>
            )}
            {level && state !== 'ended' && (
                <Fact
                    icon="cube"
                    tone="warning"
                    label={t('medications.editor.supply')}
                >
                    <Stack>
                        <SupplyBar level={level} />
                        <Button
                            compact
                            variant="tinted"
                            label={t('planList.recount')}
                            onPress={onRecount}
                        />
                    </Stack>
                </Fact>
            )}
        </Sheet>
    );
}

function Appearance({ plan }: { plan: MedPlan }): ReactNode {
    const { t } = useTranslation();
    const { uri, version } = usePhoto(plan.id);
    const form = formOf(plan);
    const words = listText([
        form && t(`planEditor.forms.${form}`),
        plan.look && lookText(plan.look),
    ]);
    if (!uri && !words && !plan.strength) return null;
    return (
        <Inline wrap gap="lg">
            {uri ? (
                <Image
                    key={version}
                    source={{ uri }}
                    cachePolicy="none"
                    accessibilityLabel={t('planEditor.photo.alt')}
                    style={styles.photo}
                />
            ) : (
                <MedicineTile medicine={plan} side={size.largeTile} />
            )}
            <Stack gap="xxs" style={styles.words}>
                {plan.strength && <Text variant="figure">{plan.strength}</Text>}
                {!!words && <Text color="textSecondary">{words}</Text>}
            </Stack>
        </Inline>
    );
}

/** A course's lines alone do not say whose turn it is. */
function NextAmount({ plan }: { plan: MedPlan }): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const { rows: recorded } = useRecords(
        'dose-events',
        rangeOfMarks([plan], useDaysAround(0, 7)),
    );
    const { stays } = useStays();
    const [dose] = nextDoses([plan], recorded, {
        now: useNow(),
        stays,
        count: 1,
    });
    return (
        dose && (
            <Text color="primary">
                {t('planList.next', {
                    when: momentText(dose.scheduledAt),
                    dose: doseWords(dose),
                })}
            </Text>
        )
    );
}

interface FactProps extends PropsWithChildren {
    icon: IconName;
    tone: Tone;
    label: string;
}

function Fact({ icon, tone, label, children }: FactProps): ReactNode {
    return (
        <Inline {...groupNamed(label)} style={styles.fact}>
            <IconTile icon={icon} tone={tone} />
            <Stack gap="xxs" fill>
                <Text variant="label" color="textSecondary">
                    {label}
                </Text>
                {children}
            </Stack>
        </Inline>
    );
}

const styles = StyleSheet.create({
    photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
    words: { maxWidth: '100%' },
    fact: { alignItems: 'flex-start' },
});
