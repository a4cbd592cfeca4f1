import { SECOND, STAMP_SLACK } from '@medication-reminder/core';

/** What the server's answers have taught the device about its own clock. */
export interface ClockKnowledge {
    /** Added to the device's time, it gives the server's. */
    offset: number;
    /** Later than every write that the device has heard of. */
    notBefore: number;
}

/** The server read its clock somewhere between the two device times. */
export interface ClockSample {
    sentAt: number;
    serverTime: number;
    receivedAt: number;
}

/** What it takes to stamp again a write made on an unchecked clock. */
export interface Provisional {
    deviceTime: number;
    notBefore: number;
}

const LONGEST_ROUND_TRIP = 30 * SECOND;

function clamp(value: number, min: number, max: number): number {
    return Math.max(min, Math.min(value, max));
}

/** False when the app slept, or its clock was set, during the request. */
export function isUsable({ sentAt, receivedAt }: ClockSample): boolean {
    return receivedAt >= sentAt && receivedAt - sentAt <= LONGEST_ROUND_TRIP;
}

/** Moves the offset no further than the sample demands. */
export function learn(
    known: ClockKnowledge,
    { sentAt, serverTime, receivedAt }: ClockSample,
    stampsSeen: number[],
): ClockKnowledge {
    const latest = Math.max(known.notBefore - 1, ...stampsSeen);
    return {
        offset: clamp(
            known.offset,
            serverTime - receivedAt,
            serverTime - sentAt,
        ),
        notBefore: clamp(latest, serverTime, serverTime + STAMP_SLACK) + 1,
    };
}

/** The final stamp of a provisional write, just after a clock check. */
export function settledStamp(
    stamp: number,
    { deviceTime, notBefore }: Provisional,
    { offset, serverTime }: { offset: number; serverTime: number },
): number {
    const isPossible = (time: number): boolean =>
        time >= notBefore - STAMP_SLACK && time <= serverTime + STAMP_SLACK;
    const shifted = deviceTime + offset;
    // An impossible result means that the clock was set after the write.
    const best = isPossible(shifted) || !isPossible(stamp) ? shifted : stamp;
    return clamp(best, notBefore, serverTime);
}
