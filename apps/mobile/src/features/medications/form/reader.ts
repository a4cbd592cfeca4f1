import { amountSchema, type DoseUnit } from '@medication-reminder/core';
import { readAmountIn, readWhole, type Counted } from './typed';

export interface Problem {
    /** `steps.1.days` */
    path: string;
    message: string;
}

/** Reads typed numbers. A bad one is noted and gives 1, so that every other field is still checked. */
export class Reader {
    readonly problems: Problem[] = [];

    refuse(path: string, message: string): number {
        if (!this.problems.some((problem) => problem.path === path))
            this.problems.push({ path, message });
        return 1;
    }

    whole(path: string, typed: string, counted: Counted, most: number): number {
        return (
            readWhole(typed, counted, most) ??
            this.refuse(path, `invalid_interval:${most}`)
        );
    }

    amount(
        path: string,
        typed: string,
        unit: DoseUnit | null,
        { zero = false, most = amountSchema.maxValue! } = {},
    ): number {
        const read = readAmountIn(typed, unit);
        if (!read)
            return this.refuse(
                path,
                typed.trim() ? 'invalid_amount' : 'required',
            );
        if (unit && read.unit && read.unit !== unit)
            return this.refuse(path, 'other_unit');
        if (read.amount > most)
            return this.refuse(path, `amount_too_large:${most}`);
        return read.amount > 0 || zero
            ? read.amount
            : this.refuse(path, 'amount_zero');
    }
}
