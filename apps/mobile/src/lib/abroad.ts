import { TAIPEI } from '@medication-reminder/core';
import { deviceTimeZone } from './timeZone';

/** A guess from the clock, so whatever it chooses must hold in Taiwan too. */
export const seemsAbroad = (): boolean => deviceTimeZone() !== TAIPEI;
