import type { ComponentType } from 'react';
import { create } from 'zustand';

interface Scripts {
    screens: Record<string, unknown>;
    failed: boolean;
    /** Fetches the scripts up to the one that holds this screen, or else all. */
    fetch(screen?: string): void;
}

/**
 * What a browser has fetched after its page; start-up does the fetching. Not a
 * query, since emptying the cache would close an open form.
 */
export const useScripts = create<Scripts>(() => ({
    screens: {},
    failed: false,
    fetch: () => undefined,
}));

export function useFetchedScreen(name: string): ComponentType | undefined {
    return useScripts(
        ({ screens }) => screens[name] as ComponentType | undefined,
    );
}
