import {
    SECOND,
    weatherRecordSchema,
    type Language,
    type Weather,
    type WeatherPlace,
} from '@medication-reminder/core';
import { HttpError } from '../http/errors';
import type { Settings } from '../settings';

/** Well inside the app's own 10 seconds. */
const TIMEOUT = 5 * SECOND;

function sampleWeather(language: Language): Weather {
    const description = language === 'zh-TW' ? '多雲' : 'Cloudy';
    return {
        tempC: 27,
        humidity: 70,
        description,
        aqi: 2,
        pm25: 14,
        sample: true,
    };
}

/** The source learns the place and the language, and nothing of who asks. */
async function askSource(
    address: string,
    query: WeatherPlace & { language: Language },
): Promise<Weather> {
    const url = new URL(address);
    for (const [name, value] of Object.entries(query))
        url.searchParams.set(name, String(value));
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT) });
    const text = await response.text();
    if (!response.ok) throw new Error(`Status ${response.status}`);
    return { ...weatherRecordSchema.parse(JSON.parse(text)), sample: false };
}

export async function readWeather(
    { weatherUrl, mode }: Settings,
    place: WeatherPlace,
    language: Language,
): Promise<Weather> {
    if (weatherUrl)
        // The cause is dropped, since it may quote an address that holds a key.
        return askSource(weatherUrl, { ...place, language }).catch(() => {
            throw new HttpError(
                503,
                'weather_unavailable',
                'The weather source gave no valid answer.',
            );
        });
    if (mode !== 'production') return sampleWeather(language);
    throw new HttpError(503, 'no_weather_source', 'No weather source is set.');
}
