import type { ReminderAction } from '@/device/reminders/service';
import {
    DAY,
    MISSED_AFTER,
    openBetween,
    SNOOZE_LENGTH,
} from '@medication-reminder/core';
import type { DeviceState, WaitingAction } from './deviceState';
import type { ReminderPorts, ReminderRecords } from './ports';

/** An older reminder marks nothing. Its doses can still be recorded in the history. */
export const ANSWERABLE_FOR = 8 * DAY;
const REMEMBERED_ACTIONS = 100;

/** The waiting actions for which the records have been pulled afresh. */
const caughtUp = new WeakSet<WaitingAction>();

function keyOf({ choice, reminder }: ReminderAction): string {
    return [choice, reminder.id, reminder.at].join(' ');
}

/** Stores an action, unless it has arrived before. */
export async function queueAction(
    state: DeviceState,
    action: ReminderAction,
    now: Date,
): Promise<void> {
    await state.load();
    const { waiting, applied } = state.current;
    if ([...applied, ...waiting.map(keyOf)].includes(keyOf(action))) return;
    const received = { ...action, receivedAt: now.toISOString() };
    await state.update({ waiting: [...waiting, received] });
}

async function snooze(
    ports: ReminderPorts,
    state: DeviceState,
    { reminder, receivedAt }: WaitingAction,
): Promise<void> {
    const { dueAt, doseIds } = reminder;
    const received = Date.parse(receivedAt);
    // Ringing for a dose that is already missed would suggest catching up.
    if (received >= Date.parse(dueAt) + MISSED_AFTER)
        return ports.announce('tooLateToSnooze', reminder);
    const at = new Date(received + SNOOZE_LENGTH).toISOString();
    const others = state.current.snoozes.filter(
        (other) => other.dueAt !== dueAt && other.at > receivedAt,
    );
    await state.update({ snoozes: [...others, { at, dueAt, doseIds }] });
    ports.announce('snoozed', reminder);
}

/** False if it could not be saved, so that pressing it again may work. */
async function apply(
    ports: ReminderPorts,
    state: DeviceState,
    action: WaitingAction,
    records: ReminderRecords,
): Promise<boolean> {
    const { choice, reminder, receivedAt } = action;
    const now = ports.now();
    const due = Date.parse(reminder.dueAt);
    const doses = openBetween({ ...records, now }, due, due).filter(({ id }) =>
        reminder.doseIds.includes(id),
    );
    if (choice === 'open') ports.announce('opened', reminder);
    else if (doses.length === 0 || now.getTime() - due > ANSWERABLE_FOR)
        ports.announce('nothingToMark', reminder);
    else if (choice === 'snooze') await snooze(ports, state, action);
    else return ports.markDoses(doses, choice, new Date(receivedAt));
    return true;
}

/**
 * Applies the first action that may run now, and says whether there was one.
 * Only a snooze passes the lock: it shows and changes no record, and would
 * otherwise never ring.
 */
export async function applyNextAction(
    ports: ReminderPorts,
    state: DeviceState,
    records: ReminderRecords,
): Promise<boolean> {
    const { locked } = ports.session();
    const action = state.current.waiting.find(
        ({ choice }) => !locked || choice === 'snooze',
    );
    if (!action) return false;
    const isOwn = action.reminder.accountId === state.current.accountId;
    const marks = action.choice === 'taken' || action.choice === 'skipped';
    if (isOwn && marks && !caughtUp.has(action)) {
        // Another device may just have marked it. The next turn reads the records again.
        caughtUp.add(action);
        await ports.catchUp?.();
        return true;
    }
    const done = isOwn && (await apply(ports, state, action, records));
    const { waiting, applied } = state.current;
    await state.update({
        waiting: waiting.filter((other) => other !== action),
        applied: done
            ? [...applied, keyOf(action)].slice(-REMEMBERED_ACTIONS)
            : applied,
    });
    return true;
}
