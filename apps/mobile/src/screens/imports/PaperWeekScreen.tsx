import {
    Button,
    Card,
    Chips,
    Pager,
    Screen,
    SwitchRow,
    Text,
} from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { usePaperWeek } from '@/features/imports/usePaperWeek';
import { useShownType } from '@/features/vitals/shownType';
import { groupName } from '@/features/vitals/words';
import { formatSpan } from '@/i18n/dates';
import { VITALS } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TypeTabs } from '../vitals/TypeTabs';
import { PaperLines, useBoxFocus } from './PaperLines';

export function PaperWeekScreen(): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const { layout, change, boxes, lines, dirty, enter, save } = usePaperWeek(
        useShownType().type,
    );
    const focus = useBoxFocus();
    const { contexts, companion, homeWeek } = VITALS[layout.type];
    const week = formatSpan(
        { first: lines[0]!.date, last: lines.at(-1)!.date },
        today,
    );
    async function saveOrShowFault(): Promise<void> {
        const faulty = await save();
        if (faulty?.problem) focus.moveTo(faulty.key, faulty.problem.box.name);
    }
    return (
        <Screen
            title={t('imports.paper.title')}
            footer={
                <Button
                    label={t('common.save')}
                    disabled={!dirty}
                    onPress={saveOrShowFault}
                />
            }
        >
            <TypeTabs
                value={layout.type}
                onChange={(type) => change({ type })}
            />
            <Card>
                {contexts && (
                    <Chips
                        label={t('vitals.form.context')}
                        options={contexts.map((value) => ({
                            value,
                            label: groupName(value),
                        }))}
                        value={layout.context}
                        onChange={(context) => change({ context })}
                    />
                )}
                {companion && (
                    <SwitchRow
                        flush
                        title={t('imports.paper.withPulse')}
                        value={layout.withPulse}
                        onChange={(withPulse) => change({ withPulse })}
                    />
                )}
                {homeWeek && (
                    <SwitchRow
                        flush
                        title={t('imports.paper.twice')}
                        value={layout.twice}
                        onChange={(twice) => change({ twice })}
                    />
                )}
                <Pager
                    title={week}
                    earlierLabel={t('imports.paper.earlier')}
                    laterLabel={t('imports.paper.later')}
                    atLatest={layout.weeksBack === 0}
                    onTurn={(by) =>
                        change({ weeksBack: layout.weeksBack - by })
                    }
                />
            </Card>
            <Text color="textSecondary">
                {t(
                    VITALS[layout.type].decimals
                        ? 'imports.paper.howWithEnter'
                        : 'imports.paper.how',
                )}
            </Text>
            <PaperLines
                lines={lines}
                boxes={boxes}
                focus={focus}
                onEnter={enter}
            />
        </Screen>
    );
}
