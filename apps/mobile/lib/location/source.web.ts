import { Failure } from '../errors';
import type { LocationSource } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', prompt: 'undetermined' } as const;

/** A dismissed question leaves the browser's state at "prompt", though it refused the page. */
let refused = false;

/** Built on the browser's own API, because expo-location's web watcher cannot be stopped. */
export const locationSource: LocationSource = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && refused ? 'denied' : PERMISSIONS[state];
  },

  async requestPermission() {
    if ((await locationSource.permission()) !== 'undetermined') return;
    await new Promise<void>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(),
        (error) => {
          refused = error.code === error.PERMISSION_DENIED;
          resolve();
        },
        // The clock starts once the owner has answered, and the answer is all that is needed.
        { timeout: 1 },
      );
    });
  },

  openSystemSettings: () => Promise.reject(new Failure('browserSettings')),

  recentFix: async () => null,

  async watch(onFix) {
    const id = navigator.geolocation.watchPosition(
      ({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp }) =>
        onFix({ at: Math.round(timestamp), lat, lng, accuracy }),
      null,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  startBackground: async () => false,
  stopBackground: async () => undefined,
};
