import { expect, jest, test } from '@jest/globals';
import { addCodes } from '@medication-reminder/core';
import { codesInPhoto } from '.';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-file-system', () => ({
    File: class {
        uri: string;
        constructor(uri: string) {
            this.uri = uri;
        }
        bytes = async () => mockFiles.get(this.uri);
        delete = () => mockFiles.delete(this.uri);
    },
}));

jest.mock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
        manipulate(uri: string) {
            const { KINDS } = jest.requireActual<any>('./testing/kinds');
            const { jpegOf, photoOf } =
                jest.requireActual<any>('./testing/photos');
            const photo =
                uri === 'paper.jpg' &&
                photoOf({
                    ...KINDS.Big5(0),
                    width: 600,
                    height: 600,
                    module: 6,
                });
            let [region, size] = [undefined, undefined];
            const saveAsync = async () => {
                mockFiles.set('part.jpg', jpegOf(photo, region, size));
                return { uri: 'part.jpg' };
            };
            const context = {
                release() {},
                reset: () => context,
                crop({ originX, originY, ...rest }) {
                    region = { left: originX, top: originY, ...rest };
                    return context;
                },
                resize(wanted) {
                    size = wanted;
                    return context;
                },
                async renderAsync() {
                    if (!photo) throw new Error('Could not load the image');
                    return { ...photo, saveAsync, release() {} };
                },
            };
            return context;
        },
    },
}));

test('a photo is read with only the TextDecoder that a phone has, and no copy of it is left', async () => {
    expect(() => new TextDecoder('gb2312')).toThrow();
    mockFiles.set('paper.jpg', new Uint8Array());
    expect(addCodes([], await codesInPhoto('paper.jpg')).reading).toMatchObject(
        { items: { length: 6 } },
    );
    expect([...mockFiles.keys()]).toEqual([]);
});

test('a file that is no picture is deleted too', async () => {
    mockFiles.set('broken.jpg', new Uint8Array());
    await expect(codesInPhoto('broken.jpg')).rejects.toThrow();
    expect([...mockFiles.keys()]).toEqual([]);
});
