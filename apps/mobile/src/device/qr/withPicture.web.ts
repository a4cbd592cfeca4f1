import type { Picture } from './picture';

export async function withPicture<Result>(
    uri: string,
    work: (picture: Picture) => Promise<Result>,
): Promise<Result> {
    const image = new Image();

    const read: Picture['read'] = async (
        { left, top, width, height },
        size,
    ) => {
        const canvas = Object.assign(document.createElement('canvas'), size);
        const context = canvas.getContext('2d', { willReadFrequently: true })!;
        // A screenshot's transparent ground would otherwise read as black.
        context.fillStyle = 'white';
        context.fillRect(0, 0, size.width, size.height);
        context.imageSmoothingQuality = 'high';
        context.drawImage(
            image,
            left,
            top,
            width,
            height,
            0,
            0,
            size.width,
            size.height,
        );
        return context.getImageData(0, 0, size.width, size.height);
    };

    try {
        image.src = uri;
        await image.decode();
        return await work({
            width: image.naturalWidth,
            height: image.naturalHeight,
            read,
        });
    } finally {
        URL.revokeObjectURL(uri);
    }
}
