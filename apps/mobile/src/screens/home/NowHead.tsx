import { Hero, Inline, ProgressBar, Stack, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { tallyText } from '@/features/medications';
import type { Checklist } from '@/features/medications/useChecklist';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import {
    gatherBy,
    isOpen,
    plansNeedingUpdate,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MarkButton } from '../medications/doses/MarkButton';
import { AudienceSwitch } from '../sharedWithMe/AudienceSwitch';

function headlineOf({ due, late, next, today, plans }: Checklist): string {
    const toDo = [...due, ...late].flatMap(({ doses }) => doses).filter(isOpen);
    if (toDo.length > 0)
        return [...gatherBy(toDo, ({ state }) => state).values()]
            .map(tallyText)
            .join('\n');
    if (next) return i18n.t('medications.today.next', { time: next.time });
    const untaken = today.filter(({ state }) => state !== 'taken');
    if (untaken.length > 0) return tallyText(untaken);
    if (today.length > 0) return i18n.t('medications.today.allTaken');
    const knowsOfNone =
        plans.some(({ removed }) => !removed) &&
        plansNeedingUpdate(plans).length === 0;
    return i18n.t(`medications.today.${knowsOfNone ? 'nothing' : 'title'}`);
}

interface Props {
    list: Checklist;
    inHospital: boolean;
}

/** The teal head: how the day stands, and one button for all that is due. */
export function NowHead({ list, inHospital }: Props): ReactNode {
    const { t } = useTranslation();
    const flexBasis = size.target * 2.5 * useTextScale();
    const planned = list.today.filter(({ state }) => state !== 'held');
    const taken = planned.filter(({ state }) => state === 'taken').length;
    const due = list.due.flatMap(({ doses }) => doses);
    const unmarked = due.filter(isOpen);
    const showsProgress = planned.length > 0 && !inHospital;
    const headline =
        list.status === 'ready'
            ? headlineOf(list)
            : t('medications.today.title');
    return (
        <Hero style={styles.head}>
            <AudienceSwitch />
            <Stack gap="xs">
                <Inline wrap style={styles.line}>
                    <Text variant="label" color="brandAccent">
                        {formatDate(useToday())}
                    </Text>
                    {showsProgress && (
                        <Text variant="label" color="onBrand">
                            {t('medications.today.progress', {
                                taken,
                                doses: planned.length,
                            })}
                        </Text>
                    )}
                </Inline>
                {showsProgress && (
                    <ProgressBar
                        label={t('medications.today.progressBar')}
                        share={taken / planned.length}
                        color="onBrand"
                        track="brandShade"
                    />
                )}
            </Stack>
            <Inline wrap gap="sm" style={due.length > 1 && styles.action}>
                <Text
                    variant="section"
                    color="onBrand"
                    style={{ flexGrow: 1, flexShrink: 0, flexBasis }}
                >
                    {inHospital ? t('stays.current') : headline}
                </Text>
                {due.length > 1 && unmarked.length > 0 && (
                    <MarkButton
                        compact
                        variant="onBrand"
                        label={t('medications.mark.all', {
                            count: unmarked.length,
                        })}
                        doses={unmarked}
                        status="taken"
                    />
                )}
            </Inline>
        </Hero>
    );
}

const styles = StyleSheet.create({
    head: { padding: space.md, gap: space.sm, borderRadius: 0 },
    line: { justifyContent: 'space-between', rowGap: 0 },
    // As high without the button, so that the last mark moves nothing.
    action: { minHeight: size.target, alignContent: 'center' },
});
