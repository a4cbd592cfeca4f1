import {
    TAP,
    type Platform,
} from '@/device/reminders/testing/notificationCentre';
import { DAY, HOUR, MINUTE, SECOND } from '@medication-reminder/core';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { Phone, type ServiceFactory } from './phone';
import { RandomPatient } from './randomPatient';
import { amountsText, NO_TOTALS, Referee } from './referee';

const START = Date.parse('2027-01-01T00:00:00Z');

/** Lets a year pass on one phone, with its kills, reboots and answered reminders. */
class SimulatedYear {
    readonly referee: Referee;
    private readonly ledger = new Ledger();
    private readonly phone: Phone;
    private readonly dice: Dice;
    private readonly patient: RandomPatient;

    constructor(seed: number, platform: Platform, service?: ServiceFactory) {
        this.dice = new Dice(seed);
        this.phone = new Phone(platform, new Date(START), service);
        this.phone.overrides.describe = ({ kind, doses }) => ({
            title: kind,
            body: amountsText(doses),
        });
        this.referee = new Referee(platform, this.ledger);
        this.patient = new RandomPatient(this.dice, this.phone, this.ledger);
    }

    private get now() {
        return this.phone.system.now;
    }

    async run() {
        const weighted: [number, () => Promise<unknown>][] = [
            [5, () => this.inApp(() => {})],
            [2, () => this.inApp(() => this.patient.addPlan())],
            [5, () => this.inApp(() => this.patient.editPlan())],
            [5, () => this.inApp(() => this.patient.markOrUndo())],
            [3, () => this.inApp(() => this.patient.moveMissedDose())],
            [2, () => this.inApp(() => this.patient.bookVisit())],
            [1, () => this.inApp(() => this.patient.travel())],
            [1, () => this.passHospital()],
            [1, () => this.switchFollowUps()],
            [7, () => this.answer()],
            [3, async () => this.phone.kill()],
            [1, async () => this.reboot()],
            [1, async () => this.loseQueue()],
        ];
        const steps = weighted.flatMap(([weight, step]) =>
            Array<typeof step>(weight).fill(step),
        );
        await this.inApp(() => this.patient.addPlan());
        while (this.now < START + 365 * DAY) {
            const [before, until] = [this.now, this.nextMoment()];
            this.referee.judge(
                before,
                until,
                await this.phone.waitUntil(new Date(until)),
            );
            if (this.patient.isInHospital && this.dice.chance(25))
                await this.passHospital();
            else await this.dice.pick(steps)();
            if (this.phone.system.overflows > 0)
                throw new Error("The system's limit was passed");
        }
    }

    private nextMoment(): number {
        const { dice, now } = this;
        if (dice.chance(2))
            return now + dice.int(7, dice.chance(5) ? 200 : 45) * DAY;
        if (dice.chance(40)) return now + dice.int(1, 48 * 3600) * SECOND;
        const [next = now + HOUR] = this.ledger
            .openDoses(now, now + DAY)
            .keys();
        return Math.max(
            now + 1,
            next +
                dice.pick([
                    -5 * MINUTE,
                    -1,
                    0,
                    1,
                    MINUTE,
                    20 * MINUTE,
                    2 * HOUR,
                ]),
        );
    }

    /** A change to the records, and now and then a kill halfway through the rebuild. */
    private async inApp(change: () => void) {
        change();
        const { system } = this.phone;
        if (this.dice.chance(10)) {
            let writesLeft = this.dice.int(0, 20);
            system.beforeWrite = () => writesLeft-- === 0 && this.phone.kill();
            await this.phone.open();
            system.beforeWrite = () => {};
        }
        await this.phone.open();
        this.referee.rebuilt(this.now);
    }

    private passHospital() {
        return this.inApp(() => this.patient.goInOrComeHome());
    }

    private async switchFollowUps() {
        await this.inApp(() => {});
        this.ledger.followUps = this.dice.chance(30);
        await this.phone.engine.choose({ followUps: this.ledger.followUps });
    }

    private async answer() {
        const { dice, phone, ledger } = this;
        const shown = [...phone.system.shown.values()].filter(
            ({ time, payload }) =>
                payload.doseIds.length > 0 && time > this.now - 7 * DAY,
        );
        const ring = dice.chance(80) ? shown.at(-1) : shown[0];
        if (!ring) return;
        const button = dice.pick([
            'taken',
            'taken',
            'skipped',
            'snooze',
            'snooze',
            TAP,
        ]);
        const due = Date.parse(ring.payload.dueAt);
        ledger.readAt = this.now;
        const amounts = ledger.openAt(due);
        const open = ring.payload.doseIds.filter((id) => amounts.has(id));
        if (button === 'snooze' && open.length > 0 && this.now < due + 2 * HOUR)
            ledger.snoozes.set(due, {
                at: this.now + 10 * MINUTE,
                doseIds: ring.payload.doseIds,
            });
        if (button === 'taken' || button === 'skipped')
            for (const id of open) ledger.recorded.add(id);

        await phone.press(ring, button);
        if (dice.chance(25)) {
            if (dice.chance(50)) phone.kill();
            await phone.press(ring, button);
        }
        this.referee.rebuilt(this.now);
        if (phone.recorded.size !== ledger.recorded.size)
            throw new Error('An action marked the wrong doses');
        for (const id of open) {
            const row = phone.recorded.get(id);
            if (row && (row.amount ?? null) !== amounts.get(id))
                throw new Error('An action recorded the wrong amount');
        }
    }

    private reboot() {
        const until = this.now + this.dice.int(1, 600) * MINUTE;
        const renewAt = this.phone.system.alarms.get('renew') ?? Infinity;
        if (renewAt <= until) this.referee.renewDroppedAt(renewAt);
        this.phone.switchOffUntil(new Date(until));
    }

    private loseQueue() {
        this.phone.forceStop();
        if (this.phone.system.platform === 'ios')
            this.phone.system.emptyQueue();
        this.referee.queueLost();
    }
}

/** Lives through each seed's year, odd ones on Android. Throws at a broken rule. */
export async function simulateYears(
    firstSeed: number,
    years: number,
    service?: ServiceFactory,
) {
    const totals = { ...NO_TOTALS };
    for (let seed = firstSeed; seed < firstSeed + years; seed++) {
        const year = new SimulatedYear(
            seed,
            seed % 2 ? 'android' : 'ios',
            service,
        );
        await year.run().catch((cause: Error) => {
            throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
        });
        for (const key of Object.keys(totals) as (keyof typeof totals)[])
            totals[key] += year.referee.totals[key];
    }
    return totals;
}
