import { api } from '@/api/client';
import {
    weatherSchema,
    type Language,
    type Weather,
    type WeatherPlace,
} from '@medication-reminder/core';

export async function fetchWeather(
    place: WeatherPlace,
    language: Language,
): Promise<Weather> {
    const { data } = await api.get('/weather', {
        params: { ...place, language },
    });
    return weatherSchema.parse(data);
}
