import { PILL_OUTLINE, pillColors } from '@/styles/tokens';
import {
    formOf,
    type MedicineForm,
    type PillShape,
    type PlanFields,
} from '@medication-reminder/core';

// SVG paths in a square of 24, for screens and for paper.

const SHAPES: Record<PillShape, string> = {
    round: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0z',
    oval: 'M1.5 12a10.5 7 0 1 0 21 0a10.5 7 0 1 0-21 0z',
    oblong: 'M6 7.5h12a4.5 4.5 0 0 1 0 9H6a4.5 4.5 0 0 1 0-9z',
    capsule:
        'M4.5 13l8.5-8.5a4.6 4.6 0 0 1 6.5 6.5L11 19.5A4.6 4.6 0 0 1 4.5 13zM8.75 8.75l6.5 6.5',
    triangle: 'M12 3l10 17H2z',
    square: 'M7 4h10a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3z',
    pentagon: 'M12 2.5l9.7 7-3.7 11.5H6L2.3 9.5z',
    hexagon: 'M7 3.5h10l5 8.5-5 8.5H7L2 12z',
};

const DROP = 'M12 2.5c4 5.5 7 8.5 7 12a7 7 0 0 1-14 0c0-3.5 3-6.5 7-12z';

const FORMS: Record<MedicineForm, string> = {
    tablet: `${SHAPES.round}M12 3v18`,
    sublingual: `${SHAPES.round}M12 3v18`,
    capsule: SHAPES.capsule,
    powder: 'M5 3h14v18H5zM5 7h14M9 14h6',
    liquid: 'M9 2h6v4l3 3v13H6V9l3-3zM9 5h6M6 14h12',
    injection: 'M6 14l9-9 4 4-9 9H6zM6 18l-4 4M17 7l3-3M18 2l4 4M10 10l2 2',
    inhaler: 'M6 2h6v4h1v9h7v7H8a3 3 0 0 1-3-3V6h1zM6 6h6M16 15v7',
    eyeDrops: DROP,
    drops: DROP,
    spray: 'M10.5 5h3l1 5H17v12H7V10h2.5zM7 13h10M12 1v1.5M8.5 2l1 1M15.5 2l-1 1',
    patch: 'M3 5h18v14H3zM8 9v6h8V9z',
    cream: 'M5 2h14l-3 15h-1v5H9v-5H8zM5.5 5h13M9 17h6',
    suppository: 'M12 2c3 3 4.5 6 4.5 10v10h-9V12c0-4 1.5-7 4.5-10z',
};

export type Recognisable = Pick<PlanFields, 'look' | 'form' | 'unit'>;

export interface Outline {
    path: string;
    /** Both are null where she gave no colour, so that none is made up. */
    fill: string | null;
    stroke: string | null;
}

/** Its shape if she gave one, or else a sign for its form. */
export function outlineOf(medicine: Recognisable): Outline {
    const { look } = medicine;
    return {
        path: look?.shape
            ? SHAPES[look.shape]
            : FORMS[formOf(medicine) ?? 'capsule'],
        fill: look && pillColors[look.color],
        stroke: look && PILL_OUTLINE,
    };
}
