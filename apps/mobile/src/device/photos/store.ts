import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PhotoKey {
    accountId: string;
    /** The meal or the plan that it shows. */
    rowId: string;
}

export interface PhotoStore {
    find(key: PhotoKey): Promise<string | null>;
    read(key: PhotoKey): Promise<Uint8Array>;
    keep(key: PhotoKey, uri: string): Promise<void>;
    /** Gives a short-lived address from which it can be kept again. */
    remove(key: PhotoKey): Promise<string | null>;
    /** Removes it for good. */
    discard(key: PhotoKey): Promise<void>;
    /** The ids of the meals and plans that have one. */
    list(accountId: string): Promise<string[]>;
    /** Deletes the copies that picking or removing left before this time. */
    clearCopies(before: number): Promise<void>;
    wipe(accountId: string): Promise<void>;
}

// Android backs up nothing of this app. On iOS, expo-file-system cannot exclude
// a file from backups, so photos go inside the folder that AsyncStorage excludes.
function privateFolder(): Directory {
    if (Platform.OS !== 'ios') return Paths.document;
    return new Directory(
        Paths.document.parentDirectory,
        'Library',
        'Application Support',
        Constants.expoConfig?.ios?.bundleIdentifier ?? '',
        'RCTAsyncLocalStorage_V1',
    );
}

const folderOf = (accountId: string): Directory =>
    new Directory(privateFolder(), 'meal-photos', accountId);

const fileOf = ({ accountId, rowId }: PhotoKey): File =>
    new File(folderOf(accountId), `${rowId}.jpg`);

/** Where expo-image-picker leaves its copies. */
const scratchFolder = (): Directory =>
    new Directory(Paths.cache, 'ImagePicker');

const filesIn = (folder: Directory): File[] =>
    folder.exists ? folder.list().filter((one) => one instanceof File) : [];

const IF_MISSING = { intermediates: true, idempotent: true };

let removedAt = -Infinity;

export const photoStore: PhotoStore = {
    async find(key) {
        const file = fileOf(key);
        return file.exists ? file.uri : null;
    },
    read: (key) => fileOf(key).bytes(),
    async keep(key, uri) {
        folderOf(key.accountId).create(IF_MISSING);
        await new File(uri).copy(fileOf(key), { overwrite: true });
    },
    async remove(key) {
        const file = fileOf(key);
        if (!file.exists) return null;
        scratchFolder().create(IF_MISSING);
        const aside = new File(scratchFolder(), 'removed.jpg');
        removedAt = Date.now();
        await file.move(aside, { overwrite: true });
        return aside.uri;
    },
    discard: async (key) => fileOf(key).delete(),
    list: async (accountId) =>
        filesIn(folderOf(accountId)).map(({ name }) =>
            name.replace('.jpg', ''),
        ),
    async clearCopies(before) {
        // A moved file keeps its date, and an undo may still need it.
        if (removedAt >= before) return;
        for (const file of filesIn(scratchFolder()))
            if ((file.lastModified ?? 0) < before) file.delete();
    },
    async wipe(accountId) {
        for (const folder of [folderOf(accountId), scratchFolder()])
            if (folder.exists) folder.delete();
    },
};
