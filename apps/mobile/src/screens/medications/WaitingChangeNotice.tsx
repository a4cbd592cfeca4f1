import { Button, Inline, Notice } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { useMedicineName } from '@/features/medications';
import { revisionEdit } from '@/features/medications/planActions';
import { stillWaiting, useSafeEdit } from '@/features/medications/useSafeEdit';
import { useRecordOwner } from '@/features/records';
import { saveAndTell } from '@/features/records/saveAndTell';
import { formatDay } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import {
    toWallClock,
    type MedPlan,
    type WaitingChange,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { StartSheet } from './editor/StartSheet';

/** An edit that has not started, with the ways to bring it forward or cancel it. */
export function WaitingChangeNotice({
    plan,
    style,
}: {
    plan: MedPlan;
    style: ViewStyle;
}): ReactNode {
    const waiting = stillWaiting(plan, useNow());
    return (
        waiting && (
            <View style={style}>
                <Choices plan={plan} waiting={waiting} />
            </View>
        )
    );
}

interface Props {
    plan: MedPlan;
    waiting: WaitingChange;
}

function Choices({
    plan,
    waiting: { startsAt, changes, undo },
}: Props): ReactNode {
    const { t } = useTranslation();
    const name = useMedicineName()(plan);
    const { editsFor, question } = useSafeEdit();
    const { date } = toWallClock(startsAt, useRecordOwner().timeZone);
    const day = formatDay(date, useToday());

    async function startSooner(): Promise<void> {
        const edits = await editsFor(plan, {});
        if (edits) await saveAndTell(edits, t('common.saved'));
    }
    const cancel = (): Promise<boolean> =>
        saveAndTell(
            [revisionEdit(plan.id, undo)],
            t('edits.waiting.cancelled', { name }),
            () => [revisionEdit(plan.id, changes, { effectiveAt: startsAt })],
        );

    return (
        <Notice icon="time" message={t('edits.waiting.message', { day })}>
            <Inline wrap gap="sm">
                <Button
                    grow
                    compact
                    variant="outline"
                    label={t('edits.waiting.sooner')}
                    onPress={startSooner}
                />
                <Button
                    grow
                    compact
                    variant="outline"
                    label={t('edits.waiting.cancel')}
                    onPress={cancel}
                />
            </Inline>
            {question && <StartSheet {...question} />}
        </Notice>
    );
}
