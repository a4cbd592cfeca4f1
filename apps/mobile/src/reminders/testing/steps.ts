import type {
    NotificationCentre,
    Platform,
    Ring,
} from '@/device/reminders/testing/notificationCentre';
import {
    aPlan,
    inTaipei,
    taipei,
} from '../../../../../packages/core/src/doses/testing/builders';
import { Phone } from './phone';

export const FOUR_TIMES = ['08:00', '12:00', '18:00', '22:00'];

export const outline = (rings: Ring[]) =>
    rings.map(({ time, payload }) => `${inTaipei(time)} ${payload.kind}`);

/** A phone on which the app was opened on 10 March at 07:55. */
export async function opened(
    platform: Platform,
    plans = [aPlan()],
    settings: Partial<NotificationCentre> = {},
) {
    const phone = new Phone(platform, taipei('03-10 07:55'));
    Object.assign(phone.system, settings);
    phone.plans = plans;
    await phone.open();
    return phone;
}

export const until = (phone: Phone, time: string) =>
    phone.waitUntil(taipei(time));
