import type { PickedFile } from './pickFile';

export function pickFile(): Promise<PickedFile | null> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.csv,.tsv,.txt,.xlsx',
    });
    return new Promise((resolve) => {
        input.oncancel = () => resolve(null);
        input.onchange = () => {
            const file = input.files?.[0];
            resolve(
                file
                    ? {
                          name: file.name,
                          size: file.size,
                          read: async () =>
                              new Uint8Array(await file.arrayBuffer()),
                      }
                    : null,
            );
        };
        input.click();
    });
}
