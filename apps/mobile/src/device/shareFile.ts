import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
    name: string;
    mimeType: string;
    text: string;
}

/** A file too large to hold in memory. */
export interface LargeFile extends Omit<TextFile, 'text'> {
    fill(append: (bytes: Uint8Array) => void): Promise<void>;
}

const folder = (): Directory => new Directory(Paths.cache, 'shared');

/**
 * Removes the last exported file. It cannot go as the share sheet closes,
 * because on Android the receiving app may not have read it yet.
 */
export function clearSharedFiles(): void {
    if (folder().exists) folder().delete();
}

/** Where to write a file that is about to be shared. */
export function fileToShare(name: string): File {
    clearSharedFiles();
    folder().create();
    return new File(folder(), name);
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function shareFile({
    name,
    mimeType,
    text,
}: TextFile): Promise<void> {
    const file = fileToShare(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function shareLargeFile({
    name,
    mimeType,
    fill,
}: LargeFile): Promise<void> {
    const file = fileToShare(name);
    file.create();
    const handle = file.open();
    await fill((bytes) => handle.writeBytes(bytes)).finally(() =>
        handle.close(),
    );
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
