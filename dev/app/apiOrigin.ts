import Constants from 'expo-constants';

const API_PORT = 8000;

/** The API runs on the machine that serves the bundle, which a phone knows as Expo's host. */
function getDevelopmentHost(): string {
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
}

export const apiOrigin =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${getDevelopmentHost()}:${API_PORT}`;
