import { foldText } from '../common';
import { ROC_OFFSET } from '../time';
import { EARLIEST_BIRTH_YEAR } from './schemas';

export type BirthYear =
    | { ok: true; year: number }
    | { ok: false; reason: 'required' | 'invalid_birth_year' }
    | { ok: false; reason: 'maybe_roc_year'; rocYear: number; year: number };

/** A bare short year is only offered as 民國, since 54 may also mean 1954. */
export function parseBirthYear(typed: string, thisYear: number): BirthYear {
    const text = foldText(typed);
    if (!text) return { ok: false, reason: 'required' };
    const [, era, digits] = /^(民國|西元)?(\d{1,4})年?次?$/.exec(text) ?? [];
    const number = Number(digits);
    const isRoc = era === '民國' || (!era && number < 1000);
    const year = isRoc ? number + ROC_OFFSET : number;
    if (!(number > 0 && year >= EARLIEST_BIRTH_YEAR && year <= thisYear))
        return { ok: false, reason: 'invalid_birth_year' };
    return isRoc && !era
        ? { ok: false, reason: 'maybe_roc_year', rocYear: number, year }
        : { ok: true, year };
}
