import type { AccessibilityActionEvent, ViewProps } from 'react-native';

interface Slide {
    /** Where it stands, from 0 to `last`. */
    index: number;
    last: number;
    /** What a screen reader says there. */
    text: string;
    onChange: (index: number) => void;
}

/** By a browser's key, or by a phone's screen reader's action. */
const STEPS: Partial<Record<string, number>> = {
    ArrowLeft: -1,
    ArrowDown: -1,
    decrement: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    increment: 1,
    Home: -Infinity,
    End: Infinity,
};

/** Props with which keys and screen readers step through what a finger would touch. */
export function asSlider({ index, last, text, onChange }: Slide): ViewProps {
    function move(by: string): boolean {
        const step = STEPS[by];
        if (step) onChange(Math.max(0, Math.min(index + step, last)));
        return !!step;
    }
    const inBrowser = {
        onKeyDown(event: { key: string; preventDefault: () => void }): void {
            if (move(event.key)) event.preventDefault();
        },
    } as ViewProps;
    return {
        accessible: true,
        // iOS makes nothing of `role="slider"`.
        accessibilityRole: 'adjustable',
        tabIndex: 0,
        'aria-valuemin': 0,
        'aria-valuemax': last,
        'aria-valuenow': index,
        'aria-valuetext': text,
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
            move(nativeEvent.actionName),
        ...inBrowser,
    };
}
