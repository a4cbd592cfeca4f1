import { MINUTE } from '@medication-reminder/core';
import type { LargeFile, TextFile } from './shareFile';

/** A download belongs to the person, and the app keeps no copy. */
export function clearSharedFiles(): void {}

function download(name: string, type: string, parts: BlobPart[]): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type }));
    link.download = name;
    link.click();
    // Safari cancels a download whose address is revoked at once.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

export async function shareFile({
    name,
    mimeType,
    text,
}: TextFile): Promise<void> {
    download(name, mimeType, [text]);
}

export async function shareLargeFile({
    name,
    mimeType,
    fill,
}: LargeFile): Promise<void> {
    // A browser moves blobs to the disk when they grow large.
    const parts: Blob[] = [];
    await fill((bytes) => parts.push(new Blob([bytes.slice()])));
    download(name, mimeType, parts);
}
