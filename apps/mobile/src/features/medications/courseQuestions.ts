import { ask, confirm } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatMoment } from '@/i18n/dates';
import { deviceTimeZone } from '@/lib/timeZone';
import {
    coursePlaceAt,
    DAY,
    isTaper,
    pausedSince,
    reviewResumption,
    type CoursePlace,
    type MedPlan,
    type PlanChanges,
    type RecordedDose,
} from '@medication-reminder/core';
import { readRecords } from '../records';
import { doseWords } from './amountWords';

// A course's days run on through a pause, so she first sees where that leaves her.

export function hasSteps({ course }: MedPlan): boolean {
    return !!course && course.steps.length > 1;
}

/** "Step 2 of 4" and "Next: tomorrow 08:00, 3 tablets", on two lines. */
export function placeText(place: CoursePlace | null, now: Date): string {
    if (!place) return i18n.t('courses.over');
    const next = i18n.t('planList.next', {
        when: formatMoment(place.dose.scheduledAt, now, deviceTimeZone()),
        dose: doseWords(place.dose),
    });
    return place.step ? `${i18n.t('courses.step', place.step)}\n${next}` : next;
}

async function marksAround(at: number): Promise<RecordedDose[]> {
    const range = { from: new Date(at - DAY), to: new Date(at + DAY) };
    return (await readRecords('dose-events', range)).rows;
}

/** True unless the plan has steps and the patient backs out. */
export async function allowsPause(
    plan: MedPlan,
    name: string,
    until?: Date,
): Promise<boolean> {
    if (!hasSteps(plan)) return true;
    const now = new Date();
    const place = placeText(
        coursePlaceAt(plan, await marksAround(+now), until ?? now),
        now,
    );
    return confirm({
        icon: 'pause',
        tone: 'warning',
        title: i18n.t(until ? 'courses.resumeTitle' : 'courses.pauseTitle', {
            name,
        }),
        message: [
            i18n.t(until ? 'courses.then' : 'courses.now', { place }),
            i18n.t(
                isTaper(plan) && !until
                    ? 'courses.runsOnOrWaits'
                    : 'courses.runsOn',
            ),
        ].join('\n\n'),
        confirmLabel: i18n.t(
            until ? 'doses.paused.saveDate' : 'planList.pause',
        ),
    });
}

/** What else changes as the plan resumes. Undefined if the patient backs out. */
export async function askHowToResume(
    plan: MedPlan,
    name: string,
): Promise<PlanChanges | undefined> {
    if (!hasSteps(plan)) return {};
    const now = new Date();
    const marks = await marksAround(pausedSince(plan, now) ?? +now);
    const { byCalendar, wherePaused } = reviewResumption(plan, marks, now);
    const ways = wherePaused
        ? [
              {
                  label: i18n.t('courses.wherePaused'),
                  place: wherePaused,
                  value: { startDate: wherePaused.startDate },
              },
              {
                  label: i18n.t('courses.byCalendar'),
                  place: byCalendar,
                  value: {},
              },
          ]
        : [{ label: i18n.t('planList.resume'), place: byCalendar, value: {} }];
    const lines = wherePaused
        ? [
              ...ways.map(({ label, place }) =>
                  i18n.t('courses.way', {
                      label,
                      place: placeText(place, now),
                  }),
              ),
              i18n.t('doses.medical.askFirst'),
          ]
        : [placeText(byCalendar, now)];
    // The app never suggests a dose, so neither way stands out.
    const variant = wherePaused ? 'tinted' : undefined;
    return ask<PlanChanges | undefined>({
        icon: 'play',
        tone: 'warning',
        title: i18n.t('courses.resumeTitle', { name }),
        message: lines.join('\n\n'),
        choices: [
            ...ways.map(
                ({ label, value }) => ({ label, value, variant }) as const,
            ),
            { label: i18n.t('common.cancel'), value: undefined },
        ],
    });
}
