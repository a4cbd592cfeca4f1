import { size } from '@/styles/tokens';

/** Milliseconds. Nobody reads what has just appeared, and chooses it, sooner. */
export const DOUBLE_TAP_TIME = 500;

/** How far a finger drifts between two taps. A neighbour's middle is twice as far. */
export const DOUBLE_TAP_REACH = size.target / 2;
