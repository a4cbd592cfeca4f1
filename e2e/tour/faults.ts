import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
function findLayoutFaults(): string[] {
    const top =
        [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const shown = [...top.querySelectorAll<HTMLElement>('*')].filter(
        (node) =>
            node.checkVisibility() && !node.closest('[aria-hidden=true], svg'),
    );
    const name = (node: HTMLElement) =>
        (node.ariaLabel ?? node.innerText).slice(0, 40);
    const scrolls = (
        node: HTMLElement | null,
        axis: 'overflowX' | 'overflowY',
    ): boolean =>
        !!node &&
        (getComputedStyle(node)[axis] === 'auto' ||
            scrolls(node.parentElement, axis));
    const wholes =
        /\d+月\d+日(週.)?|[昨今明]天|\b(Jan|Feb|Mar|Apr|Dec) \d\d?\b|\S+@\S+|[a-z]+|\d+/gi;
    // An e-mail address, or a word of 16 letters, may be wider than any line.
    const brokenWords = (node: HTMLElement) =>
        [...node.childNodes].flatMap((part) =>
            [...(part.nodeValue ?? '').matchAll(wholes)]
                .filter(({ 0: word, index }) => {
                    if (word.includes('@') || word.length > 15) return false;
                    const range = new Range();
                    range.setStart(part, index);
                    range.setEnd(part, index + word.length);
                    const lines = [...range.getClientRects()];
                    return lines.some(({ top }) => top !== lines[0].top);
                })
                .map(([word]) => `broken word: ${word}`),
        );
    /** A button, unlike a row, has one centred text. A "·" joins the user's own words. */
    function holdsSentence(node: HTMLElement) {
        const [label, second] = node.querySelectorAll<HTMLElement>(
            '[dir=auto]:not([aria-hidden=true])',
        );
        if (!label || second || getComputedStyle(label).textAlign !== 'center')
            return false;
        const words = label.innerText.replace(/\d[\d:,. ]*/g, '');
        return (
            !words.includes('·') &&
            (/[,:;?.，：；？。]/.test(words) ||
                words.match(/[a-z’-]+/gi)?.length > 5 ||
                words.match(/\p{Script=Han}/gu)?.length > 9)
        );
    }
    const faults =
        document.documentElement.scrollWidth > innerWidth
            ? ['the page scrolls sideways']
            : [];
    // The tour asks for reduced motion, under which only a spinner may move.
    for (const { effect } of document.getAnimations()) {
        const { target } = effect as KeyframeEffect;
        if (!target.closest('[role=progressbar]'))
            faults.push(`moves: ${name(target as HTMLElement)}`);
    }
    for (const node of shown) {
        const { left, right, bottom, width, height } =
            node.getBoundingClientRect();
        const isControl = node.matches(
            'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=button]',
        );
        const isText = node.matches('[dir=auto]');

        if (isControl && Math.min(width, height) < 47.5)
            faults.push(`small target: ${name(node)}`);
        if (
            (isControl || isText) &&
            (left < -1 || right > innerWidth + 1) &&
            !scrolls(node, 'overflowX')
        )
            faults.push(`off the screen: ${name(node)}`);
        if (
            (isControl || isText) &&
            bottom > innerHeight + 1 &&
            !scrolls(node, 'overflowY')
        )
            faults.push(`out of reach: ${name(node)}`);
        if (
            isText &&
            /{{|\b[a-z]+\.[a-z]\w+\.[a-z]\w+$|NaN|undefined/.test(
                node.innerText,
            )
        )
            faults.push(`not words: ${name(node)}`);
        if (node.matches('button, [role=button]') && holdsSentence(node))
            faults.push(`a sentence on a button: ${name(node)}`);
        if (node.closest('[dir=auto]')) faults.push(...brokenWords(node));
    }
    return faults;
}

export async function axeFaults(page: Page): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .withTags(WCAG_AA)
        .setLegacyMode()
        .analyze();
    return violations.map(
        ({ id, nodes }) =>
            `${id}: ${nodes[0].html.replace(/ (class|style)=".*?"/g, '').slice(0, 200)}`,
    );
}

export const layoutFaults = (page: Page) => page.evaluate(findLayoutFaults);
