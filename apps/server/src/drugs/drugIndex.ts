import type { Drug } from '@medication-reminder/core';
import type { DrugRow } from './drugFile';

const MOST_FOUND = 20;
const WORD = /[a-z]+|[一-鿿]+/g;
const NUMBER = /\d*\.?\d+/g;
/** A bag and the table word these differently, so they never rule a product out. */
const UNIT_OR_FORM =
    /(?<![a-z])(?:mcg|mg|ug|g|ml|iu|f\.?c|film|coated|tab(?:let)?s?|cap(?:sule)?s?)(?![a-z])|毫克|公絲|公克|微克|毫升|[膜糖]衣|錠|膠囊/g;
const START_OF_CODE = /^[a-z]{1,2}\d{4}[a-z\d]*$/;

interface Entry {
    row: DrugRow;
    /** Both names and the ingredients, each after a line break. */
    words: string;
    /** Each number in them, between spaces. */
    numbers: string;
}

const folded = (text: string): string => text.normalize('NFKC').toLowerCase();
const numbersIn = (text: string): number[] =>
    text.match(NUMBER)?.map(Number) ?? [];

function entryOf(row: DrugRow): Entry {
    const text = folded(`\n${row.name}\n${row.nameZh}\n${row.ingredients}`);
    return {
        row,
        words: text.replace(/[^\na-z一-鿿]/g, ''),
        numbers: ` ${numbersIn(text).join(' ')} `,
    };
}

/** The whole table in memory, where looking through 45,000 names takes a few milliseconds. */
export class DrugIndex {
    private readonly byCode: Map<string, DrugRow>;
    /** A plain product comes before its combinations. */
    private readonly entries: Entry[];

    constructor(
        rows: DrugRow[],
        private readonly sample: boolean,
    ) {
        this.byCode = new Map(rows.map((row) => [row.code, row]));
        this.entries = rows
            .map(entryOf)
            .sort(
                (a, b) => a.row.ingredients.length - b.row.ingredients.length,
            );
    }

    withCodes(codes: string[]): Drug[] {
        return this.listed(
            [...new Set(codes)].flatMap((code) => this.byCode.get(code) ?? []),
        );
    }

    /**
     * Every word must be there. Those still paid for come first, then those of
     * the typed strength, then those whose name starts with the first word.
     */
    search(typed: string): Drug[] {
        const text = folded(typed).trim();
        if (START_OF_CODE.test(text)) {
            const start = text.toUpperCase();
            const found = this.entries.filter(({ row }) =>
                row.code.startsWith(start),
            );
            return this.listed(
                found.slice(0, MOST_FOUND).map(({ row }) => row),
            );
        }
        // Someone who has typed only "cap" is on the way to Captopril.
        const words =
            text.replace(UNIT_OR_FORM, ' ').match(WORD) ?? text.match(WORD);
        if (!words) return [];
        const numbers = numbersIn(text).map((number) => ` ${number} `);
        const start = `\n${words[0]}`;
        const ranks = Array.from({ length: 8 }, (): DrugRow[] => []);
        for (const entry of this.entries) {
            if (!words.every((word) => entry.words.includes(word))) continue;
            const rank =
                (entry.row.paid ? 0 : 4) +
                (numbers.every((number) => entry.numbers.includes(number))
                    ? 0
                    : 2) +
                (entry.words.includes(start) ? 0 : 1);
            if (ranks[rank]!.length < MOST_FOUND) ranks[rank]!.push(entry.row);
            if (ranks[0]!.length === MOST_FOUND) break;
        }
        return this.listed(ranks.flat().slice(0, MOST_FOUND));
    }

    private listed(rows: DrugRow[]): Drug[] {
        return rows.map(({ paid: _, ...drug }) => ({
            ...drug,
            sample: this.sample,
        }));
    }
}
