import { DAY } from '@medication-reminder/core';
import { invalidIdentifier } from '../accounts/identifier';
import type { Settings } from '../settings';
import type { Counter, Throttles } from '../throttles/throttles';
import { isAbroad, isMobile } from './numbers';
import type { Message, Senders } from './senders';

function ceilingsFor(
    { to, isCode }: Message,
    { perDay, abroadPerDay }: NonNullable<Settings['smsGateway']>,
): Counter[] {
    const ceiling = (name: string, limit: number): Counter => [
        { name, limit, window: DAY, reason: 'sms_unavailable' },
        'everybody',
    ];
    const within = (name: string, limit: number): Counter[] => [
        ...(isCode ? [] : [ceiling(`alert ${name}`, Math.floor(limit / 2))]),
        ceiling(name, limit),
    ];
    return [
        ...(isAbroad(to) ? within('texts abroad', abroadPerDay) : []),
        ...within('texts', perDay),
    ];
}

/**
 * Every text passes here, whoever sends it. Past a ceiling it is refused with
 * 429 `sms_unavailable`. Without a gateway nothing is paid for, or counted.
 */
export function withCeilings(
    { email, sms }: Senders,
    throttles: Throttles,
    { smsGateway }: Settings,
): Senders {
    if (!sms) return { email };
    return {
        email,
        async sms(message) {
            if (!isMobile(message.to)) throw invalidIdentifier();
            await throttles.spend(
                smsGateway ? ceilingsFor(message, smsGateway) : [],
                () => sms(message),
            );
        },
    };
}
