import { MINUTE, SECOND } from '@medication-reminder/core';
import { useSyncExternalStore } from 'react';

let now = new Date();

function currentMinute(): Date {
    const minute = Math.floor(Date.now() / MINUTE);
    if (minute !== Math.floor(now.getTime() / MINUTE)) now = new Date();
    return now;
}

// Polled, since a long timer misses a clock that was set or a phone that slept.
function subscribe(onChange: () => void): () => void {
    const timer = setInterval(onChange, SECOND);
    return () => clearInterval(timer);
}

/** The time for drawing, which changes once a minute. Actions read the clock. */
export function useNow(): Date {
    return useSyncExternalStore(subscribe, currentMinute);
}
