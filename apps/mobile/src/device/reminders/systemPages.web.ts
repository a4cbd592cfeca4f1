import type * as phone from './systemPages';

// A page cannot open the browser's settings.
export const systemPages: phone.SystemPage[] = [];
export const openSystemPage: typeof phone.openSystemPage = async () => {};
