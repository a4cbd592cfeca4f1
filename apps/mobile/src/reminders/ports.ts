import type {
    ReminderEvent,
    ReminderLabels,
    ReminderPayload,
    ReminderService,
} from '@/device/reminders/service';
import type {
    Dose,
    DoseMark,
    InstantRange,
    MeasuringSource,
    MedPlan,
    Prescription,
    RecordedDose,
    Reminder,
    Stay,
    Supply,
    Visit,
    VitalReading,
} from '@medication-reminder/core';

export interface ReminderRecords {
    plans: readonly MedPlan[];
    recorded: readonly RecordedDose[];
    visits: readonly Visit[];
    /** The latest, of which a dose's reminder tells the dangerous ones. */
    readings?: readonly VitalReading[];
    prescriptions?: readonly Prescription[];
    stays?: readonly Stay[];
    measuring?: MeasuringSource;
    /** Only those whose doses since the count are all in `recorded`. */
    supplies: readonly Supply[];
}

export interface ReminderSession {
    /** False until the stored account has been read. */
    restored: boolean;
    patientId: string | null;
    /** Behind the lock, or running without a screen. Marks wait meanwhile. */
    locked: boolean;
}

/** What came of an action that marked nothing. */
export type ActionOutcome =
    'opened' | 'snoozed' | 'nothingToMark' | 'tooLateToSnooze';

export type Wording = (
    reminder: Reminder,
    records: ReminderRecords,
    options: { showNames: boolean; timeZone: string },
) => Pick<ReminderEvent, 'title' | 'body'>;

/** Everything that the engine needs of the app and the device. */
export interface ReminderPorts {
    service: ReminderService;
    now(): Date;
    timeZone(): string;
    session(): ReminderSession;
    /** Null until plans, visits and the doses of `range` are fully loaded. */
    read(range: InstantRange): Promise<ReminderRecords | null>;
    /** Pulls what other devices have marked, if that can be done in a moment. */
    catchUp?(): Promise<unknown>;
    labels(): ReminderLabels;
    describe: Wording;
    /** Saves, and shows either what it marked, with undo, or that it failed. */
    markDoses(doses: Dose[], mark: DoseMark, actedAt: Date): Promise<boolean>;
    announce(outcome: ActionOutcome, reminder: ReminderPayload): void;
}
