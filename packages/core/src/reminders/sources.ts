import type { Supply } from '../doses';
import type { MeasuringSource } from '../measuring';
import type { Prescription } from '../prescriptions';
import type { Visit } from '../visits';
import {
    refillReminders,
    snoozeReminders,
    updateReminders,
    visitReminders,
    type DoseSource,
} from './candidates';
import { measuringReminders } from './measuringReminders';
import { pickUpReminders } from './pickUpReminders';
import type { Reminder, Snooze } from './reminder';
import { stayReminders } from './stayReminders';

export interface ReminderInput extends DoseSource {
    visits: readonly Visit[];
    capacity: number;
    snoozes?: readonly Snooze[];
    /** `recorded` must then reach back as `supplyStatus` asks. */
    supplies?: readonly Supply[];
    prescriptions?: readonly Prescription[];
    followUps?: boolean;
    /** Its readings must reach back two days. */
    measuring?: MeasuringSource;
    /** The device's. With it, later mornings go on asking for the app to be opened. */
    deviceZone?: string;
}

/** It may give them in any order, and past ones too. */
export type ReminderSource = (input: ReminderInput) => Reminder[];

const VISITS_AHEAD = 8;

/** These take room before any dose, in this order, so each gives only a few. */
export const ASSURED: { source: ReminderSource; most?: number }[] = [
    { source: (input) => snoozeReminders(input, input.snoozes ?? []) },
    { source: ({ visits }) => visitReminders(visits), most: VISITS_AHEAD },
    { source: updateReminders },
];

/** The week's next few rank with its doses, and the rest before further doses. */
export const NOTICES: ReminderSource[] = [
    (input) => refillReminders(input, input.supplies ?? []),
    (input) => pickUpReminders(input, input.prescriptions ?? []),
    stayReminders,
    measuringReminders,
];
