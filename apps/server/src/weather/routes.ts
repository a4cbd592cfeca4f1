import {
    findCity,
    languageSchema,
    roundCoordinates,
    weatherSchema,
    type WeatherPlace,
} from '@medication-reminder/core';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { readWeather } from './source';

// Through text, because coercion would read an empty value as the equator.
const degrees = (limit: number): z.ZodOptional<z.ZodType<number, string>> =>
    z
        .string()
        .trim()
        .min(1, 'required')
        .pipe(z.coerce.number<string>().min(-limit).max(limit))
        .optional();

const querySchema = z.object({
    city: z.string().max(100).optional(),
    lat: degrees(90),
    lon: degrees(180),
    language: languageSchema.default('en'),
});

function placeOf({
    city,
    lat,
    lon,
}: z.infer<typeof querySchema>): WeatherPlace {
    if (lat !== undefined && lon !== undefined)
        return roundCoordinates({ lat, lon });
    if (city === undefined)
        throw new HttpError(422, 'no_place', 'Give city, or lat and lon.');
    const known = findCity(city);
    if (known) return { city: known.name };
    throw new HttpError(
        422,
        'unknown_city',
        "Name one of Taiwan's cities or counties.",
    );
}

export const weatherRoutes: Routes = async (app) => {
    app.get(
        '/weather',
        {
            schema: {
                summary:
                    'Weather and air quality now, for a city or coordinates',
                querystring: querySchema,
                response: { 200: weatherSchema },
            },
        },
        async ({ query }) =>
            readWeather(app.settings, placeOf(query), query.language),
    );
};
