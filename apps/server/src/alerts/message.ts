import type { Language } from '@medication-reminder/core';
import type { Message } from '../messages/senders';

/** The same for every patient and every kind, so that it gives nothing away. */
export function alertMessage(
    language: Language,
    publicUrl: string,
): Omit<Message, 'to'> {
    const link = `${publicUrl.replace(/\/+$/, '')}/app/family`;
    return language === 'en'
        ? {
              subject: 'Please look at Medication Reminder',
              text: `Medication Reminder: there is something for you to look at. This is not an emergency service.\n${link}`,
          }
        : {
              subject: '請查看用藥提醒',
              text: `【用藥提醒】有新的消息請您查看。這不是緊急服務。\n${link}`,
          };
}
