import { controlsIn } from './page.web';

const GROUPS = '[role=tablist], [role=radiogroup]';

/** Makes each group of tabs or radios one stop: the focused one, or the chosen. */
export function makeGroupsOneStop(): void {
    for (const group of document.querySelectorAll(GROUPS)) {
        const choices = controlsIn(group);
        const stop =
            choices.find((choice) => choice === document.activeElement) ??
            choices.find((choice) =>
                choice.matches('[aria-checked=true], [aria-selected=true]'),
            ) ??
            choices[0];
        for (const choice of choices)
            choice.tabIndex = choice === stop ? 0 : -1;
    }
}

/** The first in the same column, as in a calendar, or else simply the first. */
function inColumn(
    from: HTMLElement,
    others: HTMLElement[],
): HTMLElement | undefined {
    const { x, width } = from.getBoundingClientRect();
    const middle = x + width / 2;
    return (
        others.find((other) => {
            const { left, right } = other.getBoundingClientRect();
            return left <= middle && middle <= right;
        }) ?? others[0]
    );
}

/**
 * Where an arrow key, Home or End leads within a group. It does not choose,
 * since some choices close their sheet.
 */
export function choiceFor(
    key: string,
    from: HTMLElement,
): HTMLElement | undefined {
    const group = from.closest(GROUPS);
    if (!group) return undefined;
    const choices = controlsIn(group);
    const index = choices.indexOf(from);
    switch (key) {
        case 'ArrowLeft':
            return choices.at(index - 1);
        case 'ArrowRight':
            return choices[index + 1] ?? choices[0];
        case 'ArrowUp':
            return inColumn(from, choices.slice(0, index).reverse()) ?? from;
        case 'ArrowDown':
            return inColumn(from, choices.slice(index + 1)) ?? from;
        case 'Home':
            return choices[0];
        case 'End':
            return choices.at(-1);
    }
}
