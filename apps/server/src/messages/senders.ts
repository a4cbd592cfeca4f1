import { SECOND } from '@medication-reminder/core';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Message {
    to: string;
    subject: string;
    /** Plain text, with nothing in it that a user wrote. */
    text: string;
    /** A one-time code. Other texts leave half of the day's ceilings to these. */
    isCode?: boolean;
    /** The same on every try, so that the receiver can drop a repeat. */
    id?: string;
}

/** Ends within 8 seconds, and rejects unless the message was taken. */
export type Sender = (message: Message) => Promise<void>;

export interface Senders {
    email?: Sender;
    sms?: Sender;
}

// Shorter than the app's 10 s, so that the person hears what went wrong.
const TIMEOUT = 8 * SECOND;

function smtpSender({ url, from }: NonNullable<Settings['smtp']>): Sender {
    const transport = createTransport({ url });
    return async ({ to, subject, text, id }) => {
        const recipient = { name: '', address: to };
        // The transport's own timeouts start again at each line that arrives.
        const signal = AbortSignal.timeout(TIMEOUT);
        await transport.sendMail({
            from,
            to: recipient,
            subject,
            text,
            messageId: id && `<${id}@medication-reminder.invalid>`,
            signal,
        });
    };
}

function smsSender({
    url,
    token,
}: NonNullable<Settings['smsGateway']>): Sender {
    return async ({ to, text, id }) => {
        const response = await fetch(url, {
            method: 'POST',
            headers: {
                'content-type': 'application/json',
                ...(id && { 'idempotency-key': id }),
                ...(token && { authorization: `Bearer ${token}` }),
            },
            body: JSON.stringify({ to, text }),
            redirect: 'error',
            signal: AbortSignal.timeout(TIMEOUT),
        });
        await response.body?.cancel();
        if (!response.ok)
            throw Object.assign(new Error('The SMS gateway refused'), {
                code: `HTTP_${response.status}`,
            });
    };
}

const printToTerminal: Sender = async ({ to, text }) =>
    console.log(`Message to ${to}: ${text}`);
const sendNothing: Sender = async () => {};

export function sendersFor({ mode, smtp, smsGateway }: Settings): Senders {
    if (mode === 'stand-in') return { email: sendNothing, sms: sendNothing };
    const fallback = mode === 'local' ? printToTerminal : undefined;
    return {
        email: smtp ? smtpSender(smtp) : fallback,
        sms: smsGateway ? smsSender(smsGateway) : fallback,
    };
}
