import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/**
 * In development the service runs on the computer that the app's code came from. Expo's `hostUri`
 * names it too, but not in a development build. A release has no default.
 */
export function defaultAddress(port: string): string | null {
  if (!__DEV__) return null;
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  const metroHost = /^https?:\/\/([^/]+?)(:\d+)?\//.exec(scriptURL)?.[1];
  return metroHost ? `http://${metroHost}:${port}` : null;
}
