import type { TextInputProps, View } from 'react-native';
import type { Part } from '.';

export const asPart = (part: Part): object => ({ dataSet: { part } });

export const partSelector = (part: Part): string => `[data-part=${part}]`;

/** In a browser, a view is its element. */
export const elementOf = (view: unknown): HTMLElement => view as HTMLElement;

export const isShown = (node: HTMLElement): boolean =>
    node.getClientRects().length > 0;

export const isModalOpen = (): boolean =>
    document.querySelector('[aria-modal]') !== null;

export function controlsIn(root: Element): HTMLElement[] {
    return [
        ...root.querySelectorAll<HTMLElement>(
            'button, input, textarea, [role][tabindex]:not([role=heading])',
        ),
    ].filter((control) => control.getAttribute('aria-disabled') !== 'true');
}

/** Also what is no control, which stays out of the Tab order. */
export function focusQuietly(node: HTMLElement): void {
    if (node.tabIndex < 0) node.tabIndex = -1;
    node.focus({ preventScroll: true });
}

export function focusInside(view: View): void {
    controlsIn(elementOf(view))[0]?.focus();
}

/** Enter in a field presses the last button of the footer under it. */
export const enterSubmits: TextInputProps = {
    blurOnSubmit: false,
    onSubmitEditing: ({ target }) =>
        elementOf(target)
            .closest(partSelector('frame'))
            ?.querySelector<HTMLElement>(
                `${partSelector('footer')} > button:last-child`,
            )
            ?.click(),
};
