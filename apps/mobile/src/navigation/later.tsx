import type { ComponentType } from 'react';
import * as screens from './laterScreens';

type LaterScreens = typeof screens;

/**
 * A screen that a browser fetches after the page, with what stands in for it
 * until then. A phone has them all in its bundle.
 */
export function later<Name extends keyof LaterScreens>(
    name: Name,
    _StandIn?: ComponentType,
): LaterScreens[Name] {
    return screens[name];
}
