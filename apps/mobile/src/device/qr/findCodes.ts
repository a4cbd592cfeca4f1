import type { Code } from '@medication-reminder/core';
import { binarize, Decoder, Detector, grayscale } from '@nuintun/qrcode';
import { denseRegions } from './denseRegions';
import type { Picture, Region, Size } from './picture';

/** The longer side of the first look at the whole picture. */
const OVERVIEW = 900;
/** The longer side of each closer look. A code that fails at one size often reads at another. */
const CLOSE_UPS = [500, 750];
const MOST_REGIONS = 4;

interface Found {
    code: Code;
    /** Its centre, in the picture's own pixels. */
    x: number;
    y: number;
}

/** Every field that is read is ASCII, in UTF-8 and Big5 alike. A Chinese name never becomes text. */
function asciiOf(bytes: Uint8Array): string {
    return Array.from(bytes, (byte) =>
        byte < 0x80 ? String.fromCharCode(byte) : '?',
    ).join('');
}

const decoder = new Decoder({ decode: asciiOf });

async function look(
    picture: Picture,
    region: Region,
    side: number,
): Promise<{ found: Found[]; gray: Uint8Array; size: Size }> {
    const scale = side / Math.max(region.width, region.height);
    const pixels = await picture.read(region, {
        width: Math.ceil(region.width * scale),
        height: Math.ceil(region.height * scale),
    });
    const { width, height } = pixels;
    const gray = grayscale(pixels as ImageData);
    const candidates = new Detector().detect(binarize(gray, width, height));
    const found: Found[] = [];
    for (let next = candidates.next(); !next.done;) {
        const { matrix, size } = next.value;
        try {
            const { content, structured } = decoder.decode(matrix);
            const { x, y } = next.value.mapping(size / 2, size / 2);
            // A byte order mark may lead.
            const text =
                structured && structured.index > 0
                    ? content
                    : content.replace(/^\?+/, '');
            found.push({
                code: { text, part: structured || undefined },
                x: region.left + x / scale,
                y: region.top + y / scale,
            });
            next = candidates.next(true);
        } catch {
            next = candidates.next(false);
        }
    }
    return { found, gray, size: { width, height } };
}

function within(picture: Size, region: Region, scale: number): Region {
    const left = Math.max(0, Math.round(region.left * scale));
    const top = Math.max(0, Math.round(region.top * scale));
    return {
        left,
        top,
        width: Math.min(picture.width - left, Math.round(region.width * scale)),
        height: Math.min(
            picture.height - top,
            Math.round(region.height * scale),
        ),
    };
}

function holds({ left, top, width, height }: Region, { x, y }: Found): boolean {
    return x > left && x < left + width && y > top && y < top + height;
}

/** Every QR code that can be read, from left to right. */
export async function findCodes(picture: Picture): Promise<Code[]> {
    const { width, height } = picture;
    const { found, gray, size } = await look(
        picture,
        { left: 0, top: 0, width, height },
        OVERVIEW,
    );
    for (const patch of denseRegions(gray, size).slice(0, MOST_REGIONS)) {
        const region = within(picture, patch, width / size.width);
        for (const side of CLOSE_UPS)
            if (!found.some((each) => holds(region, each)))
                found.push(...(await look(picture, region, side)).found);
    }
    const ordered = found.sort((a, b) => a.x - b.x).map(({ code }) => code);
    return [...new Map(ordered.map((code) => [code.text, code])).values()];
}
