import type { Language } from '@medication-reminder/core';
import type { Message } from './senders';

export type CodePurpose = 'register' | 'reset';

const ACTIONS = {
    register: { en: 'sign-up', 'zh-TW': '註冊' },
    reset: { en: 'password reset', 'zh-TW': '重設密碼' },
};

export function codeMessage(
    language: Language,
    purpose: CodePurpose,
    code: string,
    minutes: number,
): Pick<Message, 'subject' | 'text'> {
    const action = ACTIONS[purpose][language];
    return language === 'en'
        ? {
              subject: `Your Medication Reminder ${action} code`,
              text: `${code} is your Medication Reminder ${action} code. It lasts ${minutes} minutes. Tell it to nobody. If you did not ask for it, ignore this.`,
          }
        : {
              subject: `用藥提醒${action}驗證碼`,
              text: `【用藥提醒】您的${action}驗證碼是 ${code}，${minutes} 分鐘內有效，請勿告訴任何人。如非本人操作，請忽略此訊息。`,
          };
}
