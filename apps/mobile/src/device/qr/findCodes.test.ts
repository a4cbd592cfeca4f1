import { addCodes, readPrescription } from '@medication-reminder/core';
import { expect, test } from 'vitest';
import { findCodes } from './findCodes';
import { KINDS, SIX_DRUG_TEXT } from './testing/kinds';
import { photoOf, pictureOf, type Scene } from './testing/photos';
import { appendedSymbols, symbolOf } from './testing/symbols';

const codesIn = (scene: Scene) => findCodes(pictureOf(photoOf(scene)));
const SMALL = { width: 600, height: 600, module: 6 };

test.each([
    'UTF-8',
    'Big5',
    'two codes',
    'Structured Append',
    '12 MP, whole page',
] as const)(
    'reads all six drugs from a drawn photo, and not the name: %s',
    async (kind) => {
        const codes = await codesIn(KINDS[kind](1));
        expect(addCodes([], codes).reading).toEqual(
            readPrescription([SIX_DRUG_TEXT]),
        );
        expect(JSON.stringify(codes)).not.toMatch(/[^ -~]/);
    },
);

test('reads past a byte order mark', async () => {
    const codes = await codesIn({
        ...SMALL,
        symbols: [symbolOf(`\ufeff${SIX_DRUG_TEXT}`)],
    });
    expect(addCodes([], codes).reading.ok).toBe(true);
});

test('knows that one part of Structured Append is not the whole', async () => {
    const codes = await codesIn({
        ...SMALL,
        symbols: appendedSymbols(SIX_DRUG_TEXT).slice(0, 1),
    });
    expect(addCodes([], codes).reading).toEqual({
        ok: false,
        reason: 'part_missing',
    });
});

test('finds nothing in a blurred photo, or in one of a single row of pixels', async () => {
    expect(await codesIn(KINDS.blurred(0))).toEqual([]);
    expect(await codesIn({ ...KINDS.blurred(0), height: 1 })).toEqual([]);
});
