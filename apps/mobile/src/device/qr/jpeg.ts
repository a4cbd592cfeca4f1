import { decode } from 'jpeg-js';
import type { Pixels } from './picture';

export const JPEG_QUALITY = 0.8;

/** A phone hands JavaScript no pixels, only a file. */
export function pixelsOfJpeg(bytes: Uint8Array): Pixels {
    return decode(bytes, { useTArray: true });
}
