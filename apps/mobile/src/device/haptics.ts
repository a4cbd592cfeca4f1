import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap in the hand. A device without a motor stays still. */
export function tapLightly(): void {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
