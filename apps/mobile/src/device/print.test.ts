import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import { printer } from './print';
import { clearSharedFiles, shareFile } from './shareFile';

const disk = vi.hoisted(() => new Map<string, string | null>());

vi.mock('expo-file-system', () => {
    class Entry {
        uri: string;
        constructor(...parts: (string | Entry)[]) {
            this.uri = parts
                .map((part) => (typeof part === 'string' ? part : part.uri))
                .join('/');
        }
        get exists() {
            return disk.has(this.uri);
        }
        create() {
            if (this.exists) throw new Error('It exists already');
            disk.set(this.uri, null);
        }
        write(text: string) {
            disk.set(this.uri, text);
        }
        delete() {
            if (!this.exists) throw new Error('It does not exist');
            for (const uri of disk.keys())
                if (uri.startsWith(this.uri)) disk.delete(uri);
        }
        async move(to: Entry) {
            to.write(disk.get(this.uri)!);
            this.delete();
        }
    }
    return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-print', () => ({
    printAsync: vi.fn(),
    printToFileAsync: async ({ html }) => {
        disk.set('cache/Print/1.pdf', html);
        return { uri: 'cache/Print/1.pdf' };
    },
}));

const page = { html: '<p>120/80</p>', name: 'report' };
const files = () => [...disk].filter(([, text]) => text !== null);

beforeEach(() => disk.clear());

test('only the last shared file stays on the phone, until it is cleared', async () => {
    await shareFile({ name: 'a.csv', mimeType: 'text/csv', text: '1,2' });
    expect(files()).toEqual([['cache/shared/a.csv', '1,2']]);

    await printer.sharePdf!(page);
    expect(files()).toEqual([['cache/shared/report.pdf', page.html]]);
    expect(shareAsync).toHaveBeenLastCalledWith(
        'cache/shared/report.pdf',
        expect.objectContaining({ mimeType: 'application/pdf' }),
    );

    clearSharedFiles();
    clearSharedFiles();
    expect(files()).toEqual([]);
});

test('closing the print dialog is no failure, but a failure is', async () => {
    vi.mocked(printAsync)
        .mockRejectedValueOnce(new Error('Printing did not complete'))
        .mockRejectedValueOnce(new Error('No printer'));
    await expect(printer.print(page)).resolves.toBeUndefined();
    await expect(printer.print(page)).rejects.toThrow('No printer');
});
