import Constants from 'expo-constants';

const built: unknown = Constants.expoConfig?.extra?.serverUrl;

function besideMetro(): string {
  return typeof built === 'string' ? built : `http://${location.hostname}:8080`;
}

/** The exported web app is served by the server that it talks to. */
export const serverUrl = __DEV__ ? besideMetro() : location.origin;
