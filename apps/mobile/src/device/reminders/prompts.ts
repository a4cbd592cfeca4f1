import { createStore } from 'zustand/vanilla';
import type { ReminderAction, ReminderEvent } from './service';

type Listener = (action: ReminderAction) => Promise<void>;

/** Reminders that the page itself shows, newest first. Phones have none. */
export const promptStore = createStore<{ prompts: ReminderEvent[] }>(() => ({
    prompts: [],
}));

const listeners = new Set<Listener>();

export function onPromptAnswered(listener: Listener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** It may have been reworded meanwhile. */
export function closePrompt({ id, at }: ReminderEvent): void {
    promptStore.setState(({ prompts }) => ({
        prompts: prompts.filter((other) => other.id !== id || other.at !== at),
    }));
}

export async function answerPrompt(
    prompt: ReminderEvent,
    choice: ReminderAction['choice'],
): Promise<void> {
    for (const listener of listeners)
        await listener({ choice, reminder: prompt });
    closePrompt(prompt);
}
