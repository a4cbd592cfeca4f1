import { Button, Inline, Notice } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { takenText, useMedicineName, usePlans } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { saveAndTell } from '@/features/records/saveAndTell';
import {
    noteCrossed,
    useRecordsState,
    type RecordsState,
} from '@/stores/records';
import { verbOf, type DoseEvent } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Says, one dose at a time, that one device's mark has replaced another's. */
export function CrossedMarks(): ReactNode {
    const first = useRecordsState(({ crossed }) => crossed[0]);
    const { readOnly } = useRecordOwner();
    return first && !readOnly && <Crossed {...first} />;
}

function Crossed({
    stands,
    replaced,
}: RecordsState['crossed'][number]): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    const momentText = useMomentText();
    const nameOf = useMedicineName();
    const plan = usePlans().plans.find(({ id }) => id === stands.planId);
    if (!plan) return null;
    const markText = (mark: DoseEvent): string =>
        mark.status === 'taken'
            ? takenText(mark, verbOf(plan), timeZone)
            : t(
                  `medications.state.${mark.status === 'skipped' ? 'skipped' : 'recorded'}`,
              );
    const words = {
        when: momentText(stands.scheduledAt),
        stands: markText(stands),
        replaced: markText(replaced),
    };
    const forget = (): void => noteCrossed([stands.id]);
    const restore = async (): Promise<void> => {
        if (
            await saveAndTell(
                [{ table: 'dose-events', row: replaced }],
                t('common.saved'),
            )
        )
            forget();
    };
    return (
        <Notice
            tone="danger"
            icon="git-compare"
            title={t('doses.crossed.title', { name: nameOf(plan) })}
            message={t('doses.crossed.message', words)}
        >
            <Inline wrap gap="sm">
                <Button
                    grow
                    compact
                    variant="outline"
                    label={t('doses.crossed.restore', words)}
                    onPress={restore}
                />
                <Button
                    grow
                    compact
                    variant="outline"
                    label={t('common.ok')}
                    onPress={forget}
                />
            </Inline>
        </Notice>
    );
}
