/** Set when the app is built; `npm run phone` points it at this machine. */
export const serverUrl: string =
    process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:3000';
