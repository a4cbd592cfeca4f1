/** The server serves the web app, so they share an origin. */
export const serverUrl: string = window.location.origin;
