import { z } from 'zod';
import { nameSchema } from '../common';
import { MINUTE } from '../time';

export const WEATHER_FRESH_FOR = 30 * MINUTE;

/** What a weather source must answer. */
export const weatherRecordSchema = z.object({
    tempC: z.number().min(-90).max(60),
    humidity: z.number().min(0).max(100).overwrite(Math.round),
    description: nameSchema,
    /** 1 is the cleanest air. */
    aqi: z.literal([1, 2, 3, 4, 5]),
    pm25: z.number().nonnegative(),
});

export const weatherSchema = weatherRecordSchema.extend({
    /** The fixed record, which is nobody's real weather. */
    sample: z.boolean(),
});
export type Weather = z.infer<typeof weatherSchema>;

export interface Coordinates {
    lat: number;
    lon: number;
}

export type WeatherPlace = { city: string } | Coordinates;

/** To a tenth of a degree, about 11 km: a town, and never a home. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
    return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}
