import { useLeaveGuard } from '@/components/form';
import { MessageCard } from '@/components/state';
import {
    Button,
    Card,
    CheckRow,
    Notice,
    Row,
    RowGroup,
    Screen,
    Section,
    SwitchRow,
    Text,
} from '@/components/ui';
import { useMedicineName } from '@/features/medications';
import { useDrugsOf } from '@/features/prescriptions/drugQueries';
import { isKept } from '@/features/prescriptions/lines';
import { refillProblems } from '@/features/prescriptions/refillForm';
import {
    useReview,
    type Review as ReviewState,
    type Scanned,
} from '@/features/prescriptions/useReview';
import type { Stock } from '@/features/prescriptions/useStock';
import { formatDate } from '@/i18n/dates';
import { toggled } from '@/lib/toggled';
import type { ScannedPrescription } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StartSheet } from '../medications/editor/StartSheet';
import { LineCard } from './LineCard';
import { RefillFields } from './RefillFields';

export function Review({
    scanned,
    stock,
}: {
    scanned: Scanned;
    stock: Stock;
}): ReactNode {
    const { t } = useTranslation();
    const { paper } = scanned;
    const drugs = useDrugsOf(paper.items);
    const review = useReview(scanned, drugs.data, stock);
    const { lines, choices, question } = review;
    const [busy, setBusy] = useState(false);
    const allAdded = !busy && lines.every(({ verdict }) => verdict === 'added');
    const leave = useLeaveGuard(!allAdded);
    const waiting = lines.filter((line) => line.question).length;
    const hasWork = lines.some(isKept) || choices.paused.length > 0;
    const isReady =
        hasWork &&
        Object.keys(refillProblems(choices.terms.refills)).length === 0;

    async function save(): Promise<void> {
        setBusy(true);
        if (await review.save()) leave();
        else setBusy(false);
    }

    if (drugs.isPending || allAdded)
        return (
            <Screen title={t('scan.review.title')}>
                {allAdded ? (
                    <MessageCard
                        icon="checkmark-done"
                        title={t('scan.known.title')}
                        message={t(
                            paper.refillable
                                ? 'scan.known.refillable'
                                : 'scan.known.ordinary',
                        )}
                        action={{ label: t('common.done'), onPress: leave }}
                    />
                ) : (
                    <MessageCard title={t('common.loading')} />
                )}
            </Screen>
        );
    return (
        <Screen
            title={t('scan.review.title')}
            footer={
                <>
                    {waiting > 0 && (
                        <Text center variant="label" color="warning">
                            {t('scan.review.waiting', { count: waiting })}
                        </Text>
                    )}
                    <Button
                        label={t('scan.review.confirm')}
                        disabled={waiting > 0 || !isReady}
                        busy={busy}
                        onPress={save}
                    />
                </>
            }
        >
            <Text>
                {t('scan.review.help', {
                    date: formatDate(paper.date, 'full'),
                })}
            </Text>
            {drugs.isError && (
                <Notice
                    tone="warning"
                    icon="cloud-offline"
                    message={t('scan.review.offline')}
                    action={{
                        label: t('common.retry'),
                        onPress: () => void drugs.refetch(),
                    }}
                />
            )}
            {lines.map((line, index) => (
                <LineCard
                    key={index}
                    line={line}
                    days={paper.days}
                    onAnswer={(answers) => review.answer(index, answers)}
                />
            ))}
            <Afterwards paper={paper} review={review} />
            <Unlisted {...review} />
            {!!drugs.data?.[0] && (
                <Text variant="detail">
                    {t(
                        drugs.data[0].sample
                            ? 'scan.drugs.sample'
                            : 'scan.drugs.credit',
                    )}
                </Text>
            )}
            {question && (
                <StartSheet key={question.review.today.plan.id} {...question} />
            )}
        </Screen>
    );
}

interface AfterwardsProps {
    paper: ScannedPrescription;
    review: ReviewState;
}

/** What comes after this supply: further pick-ups, or the end. */
function Afterwards({
    paper,
    review: { choices, choose },
}: AfterwardsProps): ReactNode {
    const { t } = useTranslation();
    const { terms, goesOn } = choices;
    return (
        <Card>
            {paper.refillable ? (
                <>
                    <Row
                        flush
                        icon="bag-add"
                        tone="info"
                        title={t('pickUps.title')}
                        detail={t('pickUps.help')}
                    />
                    <RefillFields
                        terms={terms}
                        onChange={(refills) =>
                            choose({ terms: { ...terms, refills } })
                        }
                    />
                </>
            ) : (
                <SwitchRow
                    flush
                    title={t('scan.goesOn.title')}
                    detail={t(goesOn ? 'scan.goesOn.on' : 'scan.goesOn.off')}
                    value={goesOn}
                    onChange={(on) => choose({ goesOn: on })}
                />
            )}
        </Card>
    );
}

function Unlisted({
    unlisted,
    choices: { paused },
    choose,
}: ReviewState): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    if (unlisted.length === 0) return null;
    return (
        <Section title={t('scan.unlisted.title')}>
            <Text color="textSecondary">{t('scan.unlisted.help')}</Text>
            <RowGroup>
                {unlisted.map((plan) => (
                    <CheckRow
                        key={plan.id}
                        title={nameOf(plan)}
                        detail={t(
                            paused.includes(plan.id)
                                ? 'scan.unlisted.paused'
                                : 'scan.unlisted.kept',
                        )}
                        value={!paused.includes(plan.id)}
                        onChange={() =>
                            choose({ paused: toggled(paused, plan.id) })
                        }
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
