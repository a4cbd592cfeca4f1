import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PhotoKey {
    accountId: string;
    mealId: string;
}

export interface PhotoStore {
    find(key: PhotoKey): Promise<string | null>;
    keep(key: PhotoKey, uri: string): Promise<void>;
    /** Gives a short-lived address from which it can be kept again. */
    remove(key: PhotoKey): Promise<string | null>;
    hasAny(accountId: string): Promise<boolean>;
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

const fileOf = ({ accountId, mealId }: PhotoKey): File =>
    new File(folderOf(accountId), `${mealId}.jpg`);

/** Where expo-image-picker leaves its copies. */
const scratchFolder = (): Directory =>
    new Directory(Paths.cache, 'ImagePicker');

const IF_MISSING = { intermediates: true, idempotent: true };

export const photoStore: PhotoStore = {
    async find(key) {
        const file = fileOf(key);
        return file.exists ? file.uri : null;
    },
    async keep(key, uri) {
        folderOf(key.accountId).create(IF_MISSING);
        await new File(uri).copy(fileOf(key), { overwrite: true });
    },
    async remove(key) {
        const file = fileOf(key);
        if (!file.exists) return null;
        scratchFolder().create(IF_MISSING);
        const aside = new File(scratchFolder(), 'removed.jpg');
        await file.move(aside, { overwrite: true });
        return aside.uri;
    },
    async hasAny(accountId) {
        const folder = folderOf(accountId);
        return folder.exists && folder.list().length > 0;
    },
    async wipe(accountId) {
        for (const folder of [folderOf(accountId), scratchFolder()])
            if (folder.exists) folder.delete();
    },
};
