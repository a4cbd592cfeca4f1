import type { Encoded } from '@nuintun/qrcode';
import { encode } from 'jpeg-js';
import { JPEG_QUALITY, pixelsOfJpeg } from '../jpeg';
import type { Picture, Region, Size } from '../picture';

// Drawn photos of a printed page. None comes from a camera.

export interface Scene extends Size {
    symbols: Encoded[];
    /** Pixels to one square of a code. */
    module: number;
    /** In degrees. */
    turn?: number;
    /** How much the page narrows towards the top, as from a slanted phone. */
    tilt?: number;
    /** The share of the light that is lost across the page and under a hand's shadow. */
    shade?: number;
    /** In pixels. */
    blur?: number;
    /** Where the first code's centre is, from the middle of the page. */
    offset?: [number, number];
}

export interface Photo extends Size {
    gray: Uint8Array;
}

const [PAPER, INK, NOISE] = [235, 35, 12];

function hash(a: number, b: number): number {
    const mixed = Math.imul(
        Math.imul(a, 0x9e3779b1) ^ Math.imul(b + 77, 0x85ebca6b),
        0xc2b2ae35,
    );
    return (Math.imul(mixed ^ (mixed >>> 15), 0x27d4eb2f) >>> 0) / 2 ** 32;
}

/** Lines of strokes that stand for Chinese text, in units of a code's square. */
function isText(x: number, y: number): boolean {
    const line = Math.floor(y / 15);
    if (y - line * 15 > 9 || hash(Math.floor(x / 50), line) < 0.3) return false;
    return (
        hash(Math.floor(x / 3), Math.floor(y)) < 0.2 ||
        hash(Math.floor(x), Math.floor(y / 3) + 999) < 0.2
    );
}

function isInk(symbols: Encoded[], x: number, y: number): boolean {
    let left = -symbols[0]!.size / 2;
    for (const symbol of symbols) {
        const [column, row] = [
            Math.floor(x - left),
            Math.floor(y + symbol.size / 2),
        ];
        const outside = Math.max(
            -column,
            -row,
            column - symbol.size + 1,
            row - symbol.size + 1,
        );
        if (outside <= 6) return outside <= 0 && symbol.get(column, row) === 1;
        left += symbol.size + 16;
    }
    return isText(x, y);
}

function blurred({ gray, width }: Photo, radius: number): void {
    for (const step of [1, width]) {
        const sharp = gray.slice();
        for (
            let index = radius * step;
            index < gray.length - radius * step;
            index++
        ) {
            let sum = 0;
            for (let near = -radius; near <= radius; near++)
                sum += sharp[index + near * step]!;
            gray[index] = sum / (2 * radius + 1);
        }
    }
}

export function photoOf(scene: Scene): Photo {
    const {
        width,
        height,
        symbols,
        module,
        turn = 0,
        tilt = 0,
        shade = 0,
        blur = 1,
        offset = [0, 0],
    } = scene;
    const [sin, cos] = [
        Math.sin((turn * Math.PI) / 180),
        Math.cos((turn * Math.PI) / 180),
    ];
    const gray = new Uint8Array(width * height);
    for (let row = 0; row < height; row++) {
        const depth = 1 + tilt * (row / height - 0.5);
        const y = ((row - height / 2) / depth - offset[1]) / module;
        for (let column = 0; column < width; column++) {
            const x = ((column - width / 2) / depth - offset[0]) / module;
            const shadow = Math.min(1, Math.max(0, 0.5 + (x + y) / 40));
            const light = 1 - (shade * (column / width + shadow)) / 2;
            const tone = isInk(symbols, x * cos + y * sin, y * cos - x * sin)
                ? INK
                : PAPER;
            gray[row * width + column] =
                tone * light + NOISE * hash(column, row);
        }
    }
    const photo = { width, height, gray };
    blurred(photo, blur);
    return photo;
}

/** Crops, scales and compresses, as the phone does. */
export function jpegOf(
    photo: Photo,
    region: Region = {
        left: 0,
        top: 0,
        width: photo.width,
        height: photo.height,
    },
    { width, height }: Size = photo,
): Buffer {
    const scale = region.width / width;
    const samples = Math.max(2, Math.ceil(scale));
    const data = new Uint8Array(width * height * 4);
    const source = (
        start: number,
        pixel: number,
        sample: number,
        limit: number,
    ) =>
        Math.min(
            limit - 1,
            Math.floor(start + (pixel + (sample + 0.5) / samples) * scale),
        );
    for (let y = 0; y < height; y++)
        for (let x = 0; x < width; x++) {
            let sum = 0;
            for (let down = 0; down < samples; down++)
                for (let across = 0; across < samples; across++)
                    sum +=
                        photo.gray[
                            source(region.top, y, down, photo.height) *
                                photo.width +
                                source(region.left, x, across, photo.width)
                        ]!;
            const index = (y * width + x) * 4;
            data[index] =
                data[index + 1] =
                data[index + 2] =
                    sum / samples ** 2;
        }
    return encode({ width, height, data }, JPEG_QUALITY * 100).data;
}

export function pictureOf(photo: Photo): Picture {
    return {
        ...photo,
        read: async (region, size) => pixelsOfJpeg(jpegOf(photo, region, size)),
    };
}
