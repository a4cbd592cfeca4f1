import {
    controlsIn,
    focusQuietly,
    isModalOpen,
    isShown,
    partSelector,
} from './page.web';

const FLOATING = partSelector('floating');

/** The control that last had the focus on the screen itself, then what holds it. */
let place: EventTarget[] = [];
const visited = new WeakSet<Element>();

export function notePlace(event: FocusEvent): void {
    const { target } = event;
    // A sheet's own guards lie beside it, outside the main part too.
    if (
        target instanceof Element &&
        target.closest('[role=main]') &&
        !target.closest(FLOATING)
    )
        place = event.composedPath();
}

/** Never to a neighbour of a control that is gone, which a second Enter would press. */
function returnToPlace(): void {
    const nearest = place.find(
        (node) => node instanceof HTMLElement && isShown(node),
    );
    if (nearest instanceof HTMLElement) focusQuietly(nearest);
}

/** A control loses the focus when it is removed, or disabled while it works. */
export function recoverFocus(): void {
    if (document.activeElement === document.body && !isModalOpen())
        returnToPlace();
}

/** Makes a new toast or reminder the next stop, after which Tab goes on from where it was. */
export function visitFloating(event: KeyboardEvent, from: HTMLElement): void {
    if (isModalOpen()) return;
    const around = from.closest(FLOATING);
    if (around) {
        const hasPlace = place.length > 0;
        if (hasPlace && from === controlsIn(around).at(event.shiftKey ? 0 : -1))
            returnToPlace();
        return;
    }
    for (const floating of document.querySelectorAll(FLOATING)) {
        const [first] = controlsIn(floating);
        if (!first || visited.has(floating) || event.shiftKey) continue;
        visited.add(floating);
        event.preventDefault();
        return first.focus();
    }
}

/** A browser counts a control under a toast or a sticky head as in view. */
export function uncover(control: HTMLElement): void {
    const { x, y, width, height } = control.getBoundingClientRect();
    if (
        !control.contains(
            document.elementFromPoint(x + width / 2, y + height / 2),
        )
    )
        control.scrollIntoView({ block: 'center' });
}
