import { useEffect } from 'react';
import { choiceFor, makeGroupsOneStop } from './choices.web';
import { elementOf } from './page.web';
import { notePlace, recoverFocus, uncover, visitFloating } from './place.web';

const CHOICES = '[role=checkbox], [role=radio], [role=switch], [role=tab]';
/** A browser presses only its own buttons by key. */
const PRESSES: Partial<Record<string, string>> = {
    ' ': CHOICES,
    Enter: `${CHOICES}, [role=link]`,
};

function handleKey(event: KeyboardEvent): void {
    const { key, repeat, altKey, ctrlKey, metaKey } = event;
    const target = elementOf(event.target);
    if (altKey || ctrlKey || metaKey) return;
    if (key === 'Tab') {
        makeGroupsOneStop();
        return visitFloating(event, target);
    }
    const pressed = PRESSES[key];
    if (pressed && target.matches(pressed)) {
        event.preventDefault();
        if (!repeat) target.click();
        return;
    }
    const choice = choiceFor(key, target);
    if (choice) {
        event.preventDefault();
        choice.focus();
    }
}

/** Listens once for the whole page, so that no control pays for it. */
export function useKeyboardControl(): void {
    useEffect(() => {
        const stop = new AbortController();
        const options = { capture: true, signal: stop.signal };
        const changes = new MutationObserver(recoverFocus);
        // Typing does not count, or a phone's browser would keep its keyboard open.
        let isTabbing = false;

        function onKey(event: KeyboardEvent): void {
            if (event.key === 'Tab') {
                isTabbing = true;
                changes.observe(document.body, {
                    childList: true,
                    subtree: true,
                    attributeFilter: ['disabled'],
                });
            }
            handleKey(event);
        }
        function onPointer(): void {
            isTabbing = false;
            changes.disconnect();
        }
        function onFocus(event: FocusEvent): void {
            notePlace(event);
            if (isTabbing) uncover(elementOf(event.target));
        }

        document.addEventListener('keydown', onKey, options);
        document.addEventListener('pointerdown', onPointer, options);
        document.addEventListener('focusin', onFocus, options);
        return () => {
            stop.abort();
            changes.disconnect();
        };
    }, []);
}
