/**
 * While developing, the server is taken to run on the computer that serves the bundle, which Expo gives as
 * `location`. The manifest's `hostUri` would not do: a debug build of the app has none.
 */
const developmentHost = globalThis.location?.hostname ?? '127.0.0.1';

export const API_ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:3000`).replace(
  /\/$/,
  '',
);
