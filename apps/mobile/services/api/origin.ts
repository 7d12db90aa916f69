import Constants from 'expo-constants';

/** While developing, the server is taken to run on the computer that serves the bundle. */
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const API_ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:3000`).replace(
  /\/$/,
  '',
);
