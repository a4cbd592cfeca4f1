import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, pixelsOfJpeg } from './jpeg';
import type { Picture } from './picture';

/** Then deletes the picker's copy at `uri`. Nothing of the photo stays on the phone. */
export async function withPicture<Result>(
    uri: string,
    work: (picture: Picture) => Promise<Result>,
): Promise<Result> {
    const context = ImageManipulator.manipulate(uri);

    const read: Picture['read'] = async (
        { left, top, width, height },
        size,
    ) => {
        const part = await context
            .reset()
            .crop({ originX: left, originY: top, width, height })
            .resize(size)
            .renderAsync();
        const saved = await part.saveAsync({
            format: SaveFormat.JPEG,
            compress: JPEG_QUALITY,
        });
        const file = new File(saved.uri);
        try {
            return pixelsOfJpeg(await file.bytes());
        } finally {
            file.delete();
            part.release();
        }
    };

    try {
        const whole = await context.renderAsync();
        const { width, height } = whole;
        whole.release();
        return await work({ width, height, read });
    } finally {
        context.release();
        new File(uri).delete();
    }
}
