import {
    askForLocation,
    LocationError,
    roughLocation,
} from '@/device/location';
import { useLanguage } from '@/i18n';
import { keptFor } from '@/lib/keptOffline';
import { useNow } from '@/lib/useNow';
import { fetchWeather } from '@/services/weather';
import { WEATHER_FRESH_FOR, type Weather } from '@medication-reminder/core';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { operatorConfigQuery } from '../catalog/queries';
import { HERE, usePlace } from './place';

const KEPT = keptFor(WEATHER_FRESH_FOR);

interface LocalWeather {
    /** The operator has no weather source. */
    hidden: boolean;
    /** No place is chosen, or the chosen location can no longer be read. */
    needsPlace: boolean;
    /** Null where the weather follows the device. */
    city: string | null;
    weather?: Weather;
    fetchedAt: Date;
    /** The last attempt to refresh failed. */
    failed: boolean;
    locationError?: Error;
    retry: () => void;
    chooseCity: (city: string) => void;
    followDevice: () => void;
}

export function useWeather(): LocalWeather {
    const language = useLanguage();
    const { place } = usePlace();
    const hidden = useQuery(operatorConfigQuery).data?.hasWeather === false;
    const enabled = !!place && !hidden;
    const city = place && place !== HERE ? place : null;

    const { data, dataUpdatedAt, error, refetch } = useQuery({
        queryKey: ['weather', place, language],
        queryFn: async () =>
            fetchWeather(city ? { city } : await roughLocation(), language),
        ...KEPT,
        enabled,
    });

    // By the clock, once a minute: a long timer misses a phone that slept.
    const now = useNow();
    const due = enabled && +now - dataUpdatedAt >= WEATHER_FRESH_FOR;
    useEffect(() => {
        if (due && focusManager.isFocused())
            void refetch({ cancelRefetch: false });
    }, [due, now, refetch]);

    const permission = useMutation({
        mutationFn: askForLocation,
        onSuccess: () =>
            place === HERE
                ? void refetch()
                : usePlace.setState({ place: HERE }),
    });

    // A fix that fails for the moment leaves the cached values on show.
    const lostLocation =
        error instanceof LocationError &&
        (error.reason === 'location_denied' || !data)
            ? error
            : undefined;
    return {
        hidden,
        needsPlace: place === null || !!lostLocation,
        city,
        weather: data,
        fetchedAt: new Date(dataUpdatedAt),
        failed: !!error,
        locationError: permission.error ?? lostLocation,
        retry: () => void refetch(),
        chooseCity: (chosen) => {
            permission.reset();
            usePlace.setState({ place: chosen });
        },
        followDevice: () => permission.mutate(),
    };
}
