import { HOUR, type Visit } from '@medication-reminder/core';
import { placeText } from './visitForm';

/** A visit has no end, and a calendar wants one. */
const USUAL_LENGTH = HOUR;

/** An iCalendar file. Its id is the visit's, so a calendar can update an earlier copy. */
export async function calendarFileOf(
    visit: Visit,
    summary: string,
): Promise<string> {
    const { ICalCalendar } = await import('ical-generator');
    const calendar = new ICalCalendar({
        prodId: { company: 'Medication Reminder', product: 'Visits' },
    });
    const start = new Date(visit.at);
    calendar
        .createEvent({
            id: visit.id,
            start,
            end: new Date(+start + USUAL_LENGTH),
            stamp: new Date(visit.updatedAt),
            summary,
            location: placeText(visit),
            description: visit.notes || null,
        })
        .createAlarm({ trigger: visit.leadMinutes * 60 });
    return `${calendar.toString()}\r\n`;
}
