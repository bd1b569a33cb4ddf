import type { LocationObject } from 'expo-location';
import { AppState, Platform } from 'react-native';

export const Accuracy = { High: 4 };
export const ActivityType = { Fitness: 3 };

const fresh = () => ({
  status: 'undetermined',
  /** What the owner answers when asked. */
  answer: 'granted',
  timesAsked: 0,
  canAskAgain: true,
  precise: true,
  servicesOn: true,
  lastKnown: null as LocationObject | null,
  watchers: new Set<(location: LocationObject) => void>(),
  /** The options of the registered task. It outlives the app. */
  task: null as Record<string, unknown> | null,
  /** Fixes that the module holds back from the task, and the last one that it handed over. */
  held: [] as LocationObject[],
  handedOver: null as LocationObject | null,
  newest: 0,
});

export const gps = fresh();
export const resetGps = () => void Object.assign(gps, fresh());

/**
 * The receiver gets a fix. Returns the batch that the task is woken with, if any: at once in front,
 * and otherwise when `deferredUpdatesInterval` has passed, by the fixes' own timestamps.
 */
export function receive(fix: LocationObject): LocationObject[] | null {
  gps.lastKnown = fix;
  gps.watchers.forEach((watcher) => watcher(fix));
  if (!gps.task) return null;
  gps.held.push(fix);
  const waited = fix.timestamp - (gps.handedOver ?? gps.held[0] ?? fix).timestamp;
  const interval = Number(gps.task.deferredUpdatesInterval ?? 0);
  if (AppState.currentState !== 'active' && waited < interval) return null;
  gps.handedOver = fix;
  // Android drops a fix that is not newer than every one that it has delivered.
  const batch = gps.held.splice(0).filter(({ timestamp }) => {
    const isNewest = timestamp > gps.newest;
    if (isNewest) gps.newest = timestamp;
    return isNewest || Platform.OS === 'ios';
  });
  return batch.length > 0 ? batch : null;
}

function requireAccess() {
  if (gps.status !== 'granted') throw new Error('Not authorized to use location services');
  if (!gps.servicesOn) throw new Error('Location services are disabled');
}

export const getForegroundPermissionsAsync = async () => ({
  status: gps.status,
  granted: gps.status === 'granted',
  canAskAgain: gps.canAskAgain,
  ...(Platform.OS === 'ios'
    ? { ios: { accuracy: gps.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: gps.precise ? 'fine' : 'coarse' } }),
});

export const hasServicesEnabledAsync = async () => gps.servicesOn;

export async function requestForegroundPermissionsAsync() {
  gps.timesAsked++;
  gps.status = gps.answer;
  return { status: gps.status };
}

export async function getLastKnownPositionAsync({ maxAge = Infinity }) {
  requireAccess();
  return gps.lastKnown && Date.now() - gps.lastKnown.timestamp <= maxAge ? gps.lastKnown : null;
}

export async function watchPositionAsync(_: object, watcher: (location: LocationObject) => void) {
  requireAccess();
  gps.watchers.add(watcher);
  return { remove: () => gps.watchers.delete(watcher) };
}

export async function startLocationUpdatesAsync(_: string, options: Record<string, unknown>) {
  // With location off, Android registers a task that it never feeds.
  if (gps.servicesOn || Platform.OS === 'ios') requireAccess();
  if (!options.foregroundService) throw new Error('Not authorized to use background location');
  gps.task = options;
}

export const hasStartedLocationUpdatesAsync = async () => gps.task !== null;

export async function stopLocationUpdatesAsync(name: string) {
  if (!gps.task) throw new Error(`Task '${name}' not found`);
  Object.assign(gps, { task: null, held: [], handedOver: null });
}
