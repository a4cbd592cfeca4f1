import * as screens from './laterScreens';

type LaterScreens = typeof screens;

/** A screen that no start opens on. A phone has them all in its bundle. */
export function later<Name extends keyof LaterScreens>(
    name: Name,
): LaterScreens[Name] {
    return screens[name];
}

export function fetchLaterScreens(): void {}
