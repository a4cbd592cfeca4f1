// A Lehmer generator, so that the sample family looks the same in every run.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

let state = 1;

export function seedDice(seed: number): void {
    state = (seed % (MODULUS - 1)) + 1;
}

/** A whole number from 0 to `sides - 1`. */
export function roll(sides: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % sides;
}

/** Within `spread` of `centre`, and more often near it. */
export function around(centre: number, spread: number): number {
    return centre + roll(spread + 1) - roll(spread + 1);
}

export const oneIn = (chances: number): boolean => roll(chances) === 0;
