import {
    drugLines,
    paperText,
    SIX_DRUGS,
} from '../../../../../../packages/core/src/prescriptions/testing/papers';
import type { Scene } from './photos';
import { appendedSymbols, symbolOf } from './symbols';

export const SIX_DRUG_TEXT = paperText(SIX_DRUGS, { refillable: true });

const one = () => [symbolOf(SIX_DRUG_TEXT)];
const two = () =>
    [
        paperText(SIX_DRUGS.slice(0, 4), { refillable: true }),
        drugLines(SIX_DRUGS.slice(4)),
    ].map((text) => symbolOf(text));

const near = (take: number) => ({
    width: 1600,
    height: 1200,
    module: 8,
    turn: take * 37,
    tilt: 0.1,
    shade: 0.3,
});
/** A whole A4 page in the frame makes a 25 mm code about 350 pixels wide. */
const far = (take: number) => ({
    width: 3000,
    height: 4000,
    module: 6,
    turn: 17 + take * 37,
    tilt: 0.15,
    shade: 0.6,
    offset: [500 - take * 90, -1200 + take * 230] as [number, number],
});
const SIDE_BY_SIDE = { module: 6, offset: [-100, 0] as [number, number] };

/** Each take is the same prescription, turned and placed differently. */
export const KINDS = {
    'UTF-8': (take) => ({ ...near(take), symbols: one() }),
    Big5: (take) => ({
        ...near(take),
        symbols: [symbolOf(SIX_DRUG_TEXT, 'big5')],
    }),
    'two codes': (take) => ({
        ...near(take),
        ...SIDE_BY_SIDE,
        height: 1600,
        symbols: two(),
    }),
    'Structured Append': (take) => ({
        ...near(take),
        ...SIDE_BY_SIDE,
        height: 1600,
        symbols: appendedSymbols(SIX_DRUG_TEXT),
    }),
    '12 MP, whole page': (take) => ({ ...far(take), symbols: one() }),
    '12 MP, two codes': (take) => ({ ...far(take), symbols: two() }),
    '12 MP, from twice as far': (take) => ({
        ...far(take),
        module: 3,
        symbols: one(),
    }),
    blurred: (take) => ({ ...near(take), blur: 10, symbols: one() }),
} satisfies Record<string, (take: number) => Scene>;
