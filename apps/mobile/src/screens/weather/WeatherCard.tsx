import type { ReactNode } from 'react';

export function WeatherCard(): ReactNode {
    return null;
}
