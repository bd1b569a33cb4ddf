import type { Fix } from '@rdt/core';

/** `approximate` is granted, but too vague for a route or a pin. */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

/** The device's location service. Only `requestPermission` ever shows the owner a question. */
export interface LocationSource {
  permission(): Promise<LocationPermission>;
  /** Does nothing if it is held already, or the system will not ask again. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** A recent fix that the device has already, if any. */
  recentFix(): Promise<Fix | null>;
  /** Reports fixes while the app is in front. Resolves with the function that stops it. */
  watch(onFix: (fix: Fix) => void): Promise<() => void>;
  /** Feeds the route task, also with the screen off. Resolves with false where it cannot. */
  startBackground(): Promise<boolean>;
  stopBackground(): Promise<void>;
}
