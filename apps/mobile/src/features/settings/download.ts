import { photoStore } from '@/device/photos/store';
import { shareFile, shareLargeFile } from '@/device/shareFile';
import { deviceTimeZone } from '@/lib/timeZone';
import { fetchExport } from '@/services/settings';
import { useSession } from '@/stores/session';
import { toWallClock } from '@medication-reminder/core';
import { syncNow } from '../records';

type Entry = [name: string, read: () => Promise<Uint8Array>];

/** One entry at a time, since years of photos do not fit in memory. */
async function writeZip(
    entries: Entry[],
    append: (bytes: Uint8Array) => void,
): Promise<void> {
    const { Zip, ZipPassThrough } = await import('fflate');
    const zip = new Zip((error, bytes) => {
        if (error) throw error;
        append(bytes);
    });
    for (const [name, read] of entries) {
        const entry = new ZipPassThrough(name);
        zip.add(entry);
        entry.push(await read(), true);
    }
    zip.end();
}

/** Gives the number of records on this device that the file lacks. */
export async function downloadMyData(): Promise<number> {
    const accountId = useSession.getState().account?.id ?? '';
    const { waiting, refused } = await syncNow();
    const text = JSON.stringify(await fetchExport(), null, 2);
    const name = `my-data-${toWallClock(new Date(), deviceTimeZone()).date}`;
    const data: Entry = [
        `${name}.json`,
        async () => new TextEncoder().encode(text),
    ];
    const photos = (await photoStore.list(accountId)).map((rowId): Entry => [
        `photos/${rowId}.jpg`,
        () => photoStore.read({ accountId, rowId }),
    ]);
    await (photos.length === 0
        ? shareFile({
              name: `${name}.json`,
              mimeType: 'application/json',
              text,
          })
        : shareLargeFile({
              name: `${name}.zip`,
              mimeType: 'application/zip',
              fill: (append) => writeZip([data, ...photos], append),
          }));
    return waiting.length + refused.length;
}
