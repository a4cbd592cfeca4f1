import { ask } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    coveredUntil,
    isFresh,
    termsOf,
    type Collected,
    type ScannedPrescription,
} from '@medication-reminder/core';

/** Asks only about a paper that is not of these days. Undefined if she leaves it unused. */
export async function askWhenCollected(
    paper: ScannedPrescription,
    today: string,
): Promise<Collected | undefined> {
    if (isFresh(paper, today)) return 'today';
    const mayBeInUse =
        paper.date < today &&
        today <= coveredUntil(termsOf(paper, 'earlier', today));
    const answers: Collected[] = mayBeInUse ? ['today', 'earlier'] : ['today'];
    return ask({
        icon: 'calendar',
        tone: 'warning',
        title: i18n.t('scan.old.title', {
            date: formatDate(paper.date, 'full'),
        }),
        message: i18n.t('scan.old.message'),
        choices: [
            ...answers.map((value) => ({
                value,
                label: i18n.t(`scan.old.${value}`),
                variant: 'outline' as const,
            })),
            { value: undefined, label: i18n.t('scan.old.no') },
        ],
    });
}
