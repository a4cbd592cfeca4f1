import {
    roundCoordinates,
    SECOND,
    type Coordinates,
} from '@medication-reminder/core';
import {
    Accuracy,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
} from 'expo-location';

export class LocationError extends Error {
    readonly reason: 'location_denied' | 'location_unavailable';

    constructor(reason: LocationError['reason']) {
        super(reason);
        this.reason = reason;
    }
}

/** The library has no timeout, and indoors a fix may never come. */
const FIX_TIMEOUT = 15 * SECOND;

function unavailable(): never {
    throw new LocationError('location_unavailable');
}

async function requireGranted(
    permission: Promise<{ status: string }>,
): Promise<void> {
    const { status } = await permission.catch(unavailable);
    if (status !== 'granted') throw new LocationError('location_denied');
}

/** Shows the system's question. Rejects with a `LocationError`. */
export function askForLocation(): Promise<void> {
    return requireGranted(requestForegroundPermissionsAsync());
}

/** Never asks, and gives nothing finer than a town. Rejects with a `LocationError`. */
export async function roughLocation(): Promise<Coordinates> {
    await requireGranted(getForegroundPermissionsAsync());
    let timer: ReturnType<typeof setTimeout> | undefined;
    const { coords } = await Promise.race([
        getCurrentPositionAsync({
            accuracy: Accuracy.Low,
            mayShowUserSettingsDialog: false,
        }),
        new Promise<never>((_resolve, reject) => {
            timer = setTimeout(reject, FIX_TIMEOUT);
        }),
    ])
        .catch(unavailable)
        .finally(() => clearTimeout(timer));
    return roundCoordinates({ lat: coords.latitude, lon: coords.longitude });
}
