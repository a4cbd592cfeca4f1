import type * as phone from './background';

/** A closed page cannot run. */
export const runInBackground: typeof phone.runInBackground = () => {};
