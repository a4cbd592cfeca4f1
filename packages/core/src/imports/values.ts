import { gatherBy, toHalfWidth } from '../common';
import { memoize } from '../common/memoize';
import {
    convertVital,
    readNumber,
    VITAL_TYPES,
    VITALS,
    type VitalType,
} from '../vitals';
import { holdsValues, type Column, type DataRow } from './layouts';
import {
    meaningOf,
    occasionOf,
    vitalOf,
    type Occasion,
    type Role,
} from './meanings';
import { Unsettled, type ImportAnswers } from './types';

/** A reading as its cells write it. */
export interface Written extends Occasion {
    column: Column;
    type: VitalType;
    v1: string;
    v2: string;
    unit?: string;
}

const BLANK = /^([-–—_.xX/\s]*|null|n\/?a|nan|none|無|未[測量]|沒[測量])$/i;
const FLAG = /^(x|v|y|yes|true|是|✓|✔)$/i;
/** Few adults in Taiwan weigh more in kilograms, and most do in pounds. */
const DOUBTFUL_KILOGRAMS = 110;

export function cellOf({ cells }: DataRow, column: Column | undefined): string {
    if (!column) return '';
    const text = (cells[column.index] ?? '').trim();
    return BLANK.test(text) ? '' : text;
}

const companions = new WeakMap<Column, (role: Role) => Column | undefined>();

function findCompanion(
    columns: Column[],
    role: Role,
    value: Column,
): Column | undefined {
    const found = columns.filter(
        (column) => column.role === role && column.table === value.table,
    );
    const ofSitting = found.filter(
        ({ period, meal, context }) =>
            period === value.period &&
            meal === value.meal &&
            (!context || context === value.context),
    );
    return (
        ofSitting[value.round] ??
        ofSitting[0] ??
        found.find(({ period }) => !period)
    );
}

/** The column of this role that goes with a value: that of its sitting, or else its table's own. */
export function columnFor(
    { layout }: DataRow,
    role: Role,
    value: Column,
): Column | undefined {
    if (!companions.has(value))
        companions.set(
            value,
            memoize(
                (wanted: Role) => findCompanion(layout.columns, wanted, value),
                100,
            ),
        );
    return companions.get(value)!(role);
}

export function isFlagged(
    { cells }: DataRow,
    column: Column | undefined,
): boolean {
    return !!column && FLAG.test(cells[column.index]?.trim() ?? '');
}

/** What the row itself says of the time of day and the meal, in words or by a tick. */
function occasionOfRow(row: DataRow): Occasion {
    const said = row.layout.columns.flatMap((column) => {
        if (column.role === 'occasion' || column.role === 'time')
            return occasionOf(
                cellOf(row, column).replace(/.*\d.*/, (text) =>
                    column.role === 'time' ? '' : text,
                ),
            );
        const { period, context, meal } = column;
        return isFlagged(row, column) && context
            ? { context, ...(period && { period }), ...(meal && { meal }) }
            : [];
    });
    return Object.assign({}, ...said);
}

function typeOf(
    row: DataRow,
    column: Column,
    text: string,
    answers: ImportAnswers,
): VitalType | undefined {
    const named = (role: Role): VitalType | undefined =>
        vitalOf(meaningOf(cellOf(row, columnFor(row, role, column)))?.role);
    const own = vitalOf(column.role);
    if (own) return own;
    if (columnFor(row, 'kind', column)) return named('kind');
    if (/\d ?\/ ?\d/.test(text)) return 'bp';
    const { vital, columns } = row.layout;
    const type =
        named('unit') ??
        vital ??
        (column.context && column.context !== 'bedtime'
            ? 'glucose'
            : answers.vital);
    // Beside columns that name their vital, one headed "morning" holds something else.
    if (type || columns.some(({ role }) => vitalOf(role))) return type;
    if (columns.some(({ context }) => context && context !== 'bedtime'))
        return 'glucose';
    const choices = VITAL_TYPES.filter((one) => !VITALS[one].v2).map(
        (answer) => ({ answer }),
    );
    throw new Unsettled({
        question: { about: 'vital', example: text, choices },
    });
}

/** Every reading that a row's cells hold. `128/82/70` is a blood pressure and its pulse. */
export function writtenIn(row: DataRow, answers: ImportAnswers): Written[] {
    let ofRow: Occasion | undefined;
    return row.layout.columns
        .filter(holdsValues)
        .flatMap((column): Written[] => {
            const text = toHalfWidth(cellOf(row, column));
            const lower =
                column.role === 'systolic' || column.role === 'value'
                    ? cellOf(row, columnFor(row, 'diastolic', column))
                    : '';
            if (
                column.role === 'diastolic' ||
                !(text || (lower && column.role === 'systolic')) ||
                isFlagged(row, column)
            )
                return [];
            if (
                column.role === 'value' &&
                !/\d/.test(text) &&
                !columnFor(row, 'unit', column)
            )
                return [];
            const type = typeOf(row, column, text, answers);
            if (!type) return [];
            ofRow ??= occasionOfRow(row);
            const {
                period = ofRow.period,
                context = ofRow.context,
                meal = ofRow.meal,
            } = column;
            const unit =
                cellOf(row, columnFor(row, 'unit', column)) || column.unit;
            const one = {
                column,
                type,
                period,
                context,
                meal,
                unit,
                v1: text,
                v2: lower,
            };
            const [, v1, v2, pulse] =
                (type === 'bp' &&
                    /^(\d+) ?\/ ?(\d+)(?:[ /,(]+(\d+)\)?)? ?(?:mmhg)?$/i.exec(
                        text,
                    )) ||
                [];
            if (!v1) return [one];
            const pair = { ...one, v1, v2: v2! };
            return pulse
                ? [
                      pair,
                      {
                          ...one,
                          type: 'hr',
                          v1: pulse,
                          v2: '',
                          unit: undefined,
                      },
                  ]
                : [pair];
        });
}

/** The unit of each type's bare numbers. It is asked where they could be in another. */
export function settleUnits(
    written: readonly Written[],
    answers: ImportAnswers,
): Partial<Record<VitalType, string>> {
    const bare = gatherBy(
        written.filter(({ unit, v1 }) => !unit && /\d$/.test(v1)),
        ({ type }) => type,
    );
    const unitOf = (
        type: 'weight' | 'glucose',
        doubtful: (value: number) => boolean,
    ): string | undefined => {
        const about = `${type}Unit` as const;
        const all = bare.get(type) ?? [];
        const odd = all.filter(({ v1 }) =>
            doubtful(readNumber(type, v1).value ?? NaN),
        );
        if (answers[about] || odd.length <= all.length / 2)
            return answers[about];
        const { unit, otherUnits = [] } = VITALS[type];
        const choices = [unit, ...otherUnits.map((other) => other.unit)].map(
            (answer) => ({ answer }),
        );
        throw new Unsettled({
            question: { about, example: odd[0]!.v1, choices },
        });
    };
    const mmol = VITALS.glucose.otherUnits?.[0]?.mistakableUpTo ?? 0;
    return {
        weight: unitOf('weight', (value) => value > DOUBTFUL_KILOGRAMS),
        glucose: unitOf('glucose', (value) => value <= mmol),
    };
}

/** The number in the app's own unit, or why the text is none. A meter's extra decimals are rounded off. */
export function numberOf(
    type: VitalType,
    text: string,
    unit = '',
): number | null | string {
    const { otherUnits } = VITALS[type];
    const short = text
        .replace(/^'/, '')
        .replace(/^\d\.\d+e\+\d+$/i, (exponent) => String(Number(exponent)))
        .replace(/([.,]\d{4})\d+/, '$1');
    const withUnit = /\d$/.test(short) && (otherUnits || /kpa/i.test(unit));
    const { value, otherUnit, reason } = readNumber(
        type,
        withUnit ? short + unit : short,
    );
    if (value === null)
        return reason === 'not_a_number' &&
            withUnit &&
            unit &&
            readNumber(type, short).value !== null
            ? 'unknown_unit'
            : (reason ?? null);
    return otherUnits
        ? convertVital(type, value, otherUnit?.unit ?? VITALS[type].unit)
        : value;
}
