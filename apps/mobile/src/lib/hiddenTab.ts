import { createContext } from 'react';

/** Tells whether the enclosing tab is mounted behind another one. */
export const HiddenTabContext = createContext<() => boolean>(() => false);
