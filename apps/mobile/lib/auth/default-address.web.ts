/** The built web app is served by the service itself. */
export const defaultAddress = (port: string): string =>
  __DEV__ ? `http://${location.hostname}:${port}` : location.origin;
