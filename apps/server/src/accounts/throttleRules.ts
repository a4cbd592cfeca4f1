import { DAY, HOUR, MINUTE } from '@medication-reminder/core';
import { isAbroad } from '../messages/numbers';
import type { Settings } from '../settings';
import type { Counter, ThrottleRule } from '../throttles/throttles';

function rule(name: string, limit: number, window: number): ThrottleRule {
    return { name, limit, window };
}

// Limits on an address are wide, because a whole clinic may share one.

export function sendingCodes(
    identifier: string,
    address: string,
    mode: Settings['mode'],
): Counter[] {
    const byIdentifier: Counter[] = [
        [rule('codes', 5, 15 * MINUTE), identifier],
        [rule('codes a day', 15, DAY), identifier],
    ];
    // The stand-in sends nothing, and all its callers have one address.
    if (mode === 'stand-in') return byIdentifier;
    return [...byIdentifier, [rule('codes from address', 300, HOUR), address]];
}

/** So that one caller cannot use up the day's ceilings for everybody. */
export function sendingTexts(number: string, address: string): Counter[] {
    const abroad: Counter = [
        rule('texts abroad from address', 10, DAY),
        address,
    ];
    return [
        ...(isAbroad(number) ? [abroad] : []),
        [rule('texts from address', 200, DAY), address],
    ];
}

export function guessingCodes(address: string): Counter[] {
    return [[rule('wrong codes from address', 300, 15 * MINUTE), address]];
}

/**
 * The first counter stops a guesser before they use up the second, so one
 * stranger cannot lock the owner out.
 */
export function guessingPassword(
    identifier: string,
    address: string,
): Counter[] {
    return [
        [rule('wrong passwords', 10, 15 * MINUTE), `${identifier} ${address}`],
        [rule('wrong passwords from anywhere', 50, HOUR), identifier],
    ];
}

export function sprayingPasswords(address: string): Counter[] {
    return [[rule('wrong passwords from address', 300, 15 * MINUTE), address]];
}
