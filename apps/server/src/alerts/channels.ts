import type { AlertChannel } from '@medication-reminder/core';
import type { Services } from '../http/routes';
import type { Sender } from '../messages/senders';

export type Outlets = Pick<Services, 'senders' | 'settings'>;

/** How this service can alert that address or number, masked or not. */
export function outletFor(
    { senders, settings }: Outlets,
    contact: string,
): { channel: AlertChannel; send: Sender } | undefined {
    const channel = contact.includes('@') ? 'mail' : 'sms';
    const send = channel === 'mail' ? senders.email : senders.sms;
    return send && settings.alertChannels.includes(channel)
        ? { channel, send }
        : undefined;
}
