import type { NativeAlarms } from '@/device/reminders/androidAlarms';
import type { ExpoNotifications } from '@/device/reminders/expoRequests';
import { ExpoReminderService } from '@/device/reminders/expoService';
import type { ReminderService } from '@/device/reminders/service';
import {
    NotificationCentre,
    type Platform,
    type Ring,
} from '@/device/reminders/testing/notificationCentre';
import {
    rangeOfMarks,
    recordDose,
    type Dose,
    type DoseMark,
    type DoseRow,
    type MedPlan,
    type Stay,
    type Visit,
} from '@medication-reminder/core';
import type { TextStorage } from '../deviceState';
import type { ActionOutcome, ReminderPorts, ReminderSession } from '../ports';
import { ReminderEngine } from '../reminderEngine';

export type ServiceFactory = (
    expo: ExpoNotifications,
    platform: Platform,
    now: () => Date,
    native: NativeAlarms | null,
) => ReminderService;

export const realService: ServiceFactory = (...parts) =>
    new ExpoReminderService(...parts);

/** The fakes answer through promises alone, so one turn finishes their work. */
export const settle = () => new Promise((done) => setImmediate(done));

/** The real engine and adapter, over records in memory and a fake system. */
export class Phone {
    readonly system: NotificationCentre;
    plans: MedPlan[] = [];
    visits: Visit[] = [];
    stays: Stay[] = [];
    readonly recorded = new Map<string, DoseRow>();
    session: ReminderSession = {
        restored: true,
        patientId: 'patient',
        locked: false,
    };
    loaded = true;
    canSave = true;
    language = 'en';
    timeZone = 'Asia/Taipei';
    readonly announced: ActionOutcome[] = [];
    readonly stored = new Map<string, string>();
    /** Replaces some of the ports from the next launch on. */
    overrides: Partial<ReminderPorts> = {};
    engine!: ReminderEngine;
    private running = false;

    constructor(
        platform: Platform,
        start: Date,
        private readonly createService = realService,
    ) {
        this.system = new NotificationCentre(platform, start);
    }

    readonly now = () => new Date(this.system.now);

    /** Launches the app or brings it forward, and waits for the rebuild. */
    async open() {
        if (!this.running) {
            this.running = true;
            const { storage, ...ports } = {
                ...this.ports(),
                ...this.overrides,
            };
            this.engine = new ReminderEngine(storage);
            this.engine.connect(ports);
        }
        this.system.openedAt = this.system.now;
        void this.engine.rebuild();
        await settle();
    }

    kill() {
        this.system.killApp();
        this.running = false;
    }

    forceStop() {
        this.kill();
        this.system.forceStop();
    }

    switchOffUntil(time: Date) {
        this.kill();
        this.system.switchOffUntil(time.getTime());
    }

    /** Lets time pass, and gives what rang meanwhile. */
    async waitUntil(time: Date): Promise<Ring[]> {
        await this.system.runUntil(time.getTime());
        return this.system.rings.splice(0);
    }

    /** Every button opens the app. */
    async press(ring: Ring, button: string) {
        this.system.respond(ring, button);
        await this.open();
    }

    mark(dose: Dose, status: DoseMark, actedAt = this.now()) {
        this.recorded.set(dose.id, recordDose(dose, status, actedAt));
    }

    private ports(): ReminderPorts & { storage: TextStorage } {
        const { system } = this;
        return {
            service: this.createService(
                system.launchApp(),
                system.platform,
                this.now,
                system.native,
            ),
            storage: {
                getItem: async (key) => this.stored.get(key) ?? null,
                setItem: async (key, value) => void this.stored.set(key, value),
            },
            now: this.now,
            timeZone: () => this.timeZone,
            session: () => this.session,
            read: async (range) => {
                if (!this.loaded) return null;
                const first = rangeOfMarks(
                    this.plans,
                    range,
                ).from.toISOString();
                const recorded = [...this.recorded.values()].filter(
                    ({ scheduledAt }) => scheduledAt >= first,
                );
                return {
                    plans: this.plans,
                    visits: this.visits,
                    stays: this.stays,
                    recorded,
                    supplies: [],
                };
            },
            labels: () => ({
                taken: `taken ${this.language}`,
                skipped: 'skip',
                snooze: 'snooze',
                doseChannel: 'doses',
                alarmChannel: 'alarms',
                noticeChannel: 'notices',
            }),
            describe: ({ kind }, _records, { showNames }) => ({
                title: `${kind} ${this.language}`,
                body: showNames ? 'named' : 'private',
            }),
            markDoses: async (doses, status, actedAt) => {
                if (this.canSave)
                    for (const dose of doses) this.mark(dose, status, actedAt);
                return this.canSave;
            },
            announce: (outcome) => this.announced.push(outcome),
        };
    }
}
