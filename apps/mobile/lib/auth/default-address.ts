import Constants from 'expo-constants';

/** In development the service runs on the computer that Metro does. A release has no default. */
export function defaultAddress(port: string): string | null {
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return __DEV__ && metroHost ? `http://${metroHost}:${port}` : null;
}
