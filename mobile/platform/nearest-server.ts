import Constants from 'expo-constants';

const DEFAULT_PORT = 4000;

/** In Expo Go, the computer that serves the app's code is taken to run the server too. */
export const nearestServer = (): string =>
  `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:${DEFAULT_PORT}`;
