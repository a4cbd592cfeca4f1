import type { Printer } from './print';

function loadHidden(html: string, name: string): Promise<HTMLIFrameElement> {
    const frame = document.createElement('iframe');
    // No script runs in it. Same origin only lets this page call its print().
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.setAttribute('aria-hidden', 'true');
    frame.tabIndex = -1;
    frame.title = name;
    // Safari prints a blank page for a frame that is not displayed.
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = html;
    return new Promise((resolve) => {
        frame.addEventListener('load', () => resolve(frame), { once: true });
        document.body.append(frame);
    });
}

export const printer: Printer = {
    async print({ html, name }) {
        const frame = await loadHidden(html, name);
        const page = frame.contentWindow;
        if (!page) throw new Error('The page to print did not load');
        // Phone browsers still read the frame after print() has returned.
        page.addEventListener('afterprint', () => {
            window.addEventListener('pointerdown', () => frame.remove(), {
                once: true,
            });
        });
        page.print();
    },
};
