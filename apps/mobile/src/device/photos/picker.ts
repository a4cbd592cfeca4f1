import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type PhotoProblem = 'denied' | 'unavailable';
type PickedPhoto =
    { status: 'picked'; uri: string } | { status: 'cancelled' | PhotoProblem };

const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.5 };

/** Never rejects. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
    try {
        const camera = source === 'camera';
        if (camera && !(await requestCameraPermissionsAsync()).granted)
            return { status: 'denied' };
        const launch = camera ? launchCameraAsync : launchImageLibraryAsync;
        const photo = (await launch(OPTIONS)).assets?.[0];
        if (!photo) return { status: 'cancelled' };
        // A browser lets any file be chosen.
        return photo.type === 'image'
            ? { status: 'picked', uri: photo.uri }
            : { status: 'unavailable' };
    } catch {
        return { status: 'unavailable' };
    }
}

/** Android may kill the app while the camera is open, and keeps the photo. */
export async function interruptedPhoto(): Promise<string | undefined> {
    const result = await getPendingResultAsync().catch(() => null);
    return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}
