import Constants from 'expo-constants';

const built: unknown = Constants.expoConfig?.extra?.serverUrl;
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** Set when the app is built. In development the server runs beside Metro. */
export const serverUrl = typeof built === 'string' ? built : `http://${metroHost}:8080`;
