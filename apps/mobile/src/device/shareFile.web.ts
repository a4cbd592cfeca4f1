import { MINUTE } from '@medication-reminder/core';
import type { TextFile } from './shareFile';

/** A download belongs to the person, and the app keeps no copy. */
export function clearSharedFiles(): void {}

export async function shareFile({
    name,
    mimeType,
    text,
}: TextFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    // Safari cancels a download whose address is revoked at once.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
