import { Byte, Encoder, type Encoded } from '@nuintun/qrcode';
import { Buffer } from 'node:buffer';

export type Encoding = 'utf8' | 'big5';

/** In Big5 each of these ends in the byte of a backslash. */
const BIG5: Record<string, string> = {
    許: '\xb3\\',
    功: '\xa5\\',
    蓋: '\xbb\\',
};

function bytesOf(text: string, encoding: Encoding): Buffer {
    return encoding === 'utf8'
        ? Buffer.from(text)
        : Buffer.from(
              [...text].map((letter) => BIG5[letter] ?? letter).join(''),
              'latin1',
          );
}

const encoder = new Encoder({ level: 'M' });
const segment = (bytes: Buffer) => new Byte(bytes.toString('latin1'));

export const symbolOf = (text: string, encoding: Encoding = 'utf8'): Encoded =>
    encoder.encode(segment(bytesOf(text, encoding)));

/** The text in two codes, cut wherever its middle falls. */
export function appendedSymbols(text: string): Encoded[] {
    const bytes = bytesOf(text, 'utf8');
    const parity = bytes.reduce((sum, byte) => sum ^ byte, 0);
    const middle = bytes.length >> 1;
    return [bytes.subarray(0, middle), bytes.subarray(middle)].map(
        (part, index) => {
            // The encoder lacks this mode, whose header is 0011 and these 16 bits.
            const bits = new Byte(
                String.fromCharCode((index << 4) | 1, parity),
            );
            const header = {
                mode: { bits: 0b0011, getCharacterCountBits: () => 0 },
                content: '',
                charset: bits.charset,
                encode: bits.encode.bind(bits),
            };
            return encoder.encode(header as unknown as Byte, segment(part));
        },
    );
}
