import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoKey, PhotoStore } from './store';

const photos = createStore('meal-photos', 'photos');
const addresses = new Map<string, string>();

const nameOf = ({ accountId, rowId }: PhotoKey): string =>
    `${accountId}/${rowId}`;

async function namesOf(accountId: string): Promise<string[]> {
    const names = await keys<string>(photos);
    return names.filter((name) => name.startsWith(`${accountId}/`));
}

export const photoStore: PhotoStore = {
    async find(key) {
        const name = nameOf(key);
        const photo = await get<Blob>(name, photos);
        if (!photo) return null;
        const address = addresses.get(name) ?? URL.createObjectURL(photo);
        addresses.set(name, address);
        return address;
    },
    async read(key) {
        const photo = await get<Blob>(nameOf(key), photos);
        return new Uint8Array(await photo!.arrayBuffer());
    },
    async keep(key, uri) {
        await set(nameOf(key), await (await fetch(uri)).blob(), photos);
        addresses.set(nameOf(key), uri);
    },
    async remove(key) {
        const address = await photoStore.find(key);
        await del(nameOf(key), photos);
        return address;
    },
    discard: (key) => del(nameOf(key), photos),
    list: async (accountId) =>
        (await namesOf(accountId)).map((name) =>
            name.slice(accountId.length + 1),
        ),
    // Copies are in memory, and go with the page.
    async clearCopies() {},
    async wipe(accountId) {
        addresses.forEach((address) => URL.revokeObjectURL(address));
        addresses.clear();
        await delMany(await namesOf(accountId), photos);
    },
};
