import type { Locator } from '@playwright/test';

/** Presses a control that opens the file picker, and picks this file. */
export async function chooseFile(
    control: Locator,
    name: string,
    content: string | Uint8Array,
) {
    const [chooser] = await Promise.all([
        control.page().waitForEvent('filechooser'),
        control.click(),
    ]);
    await chooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
    });
}
