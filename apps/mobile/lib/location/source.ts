import { type Fix, FIX_WINDOW, MINUTE, SECOND, WORST_ACCURACY_METRES } from '@rdt/core';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { Failure } from '../errors';
import { t } from '../i18n';
import type { LocationSource } from './types';

export const ROUTE_TASK = 'walk-route';

// Android waits for both its time and its distance filter, and iOS ignores the time. So fixes come
// unfiltered, and the route's own sampling rule picks from them.
const FREQUENT_FIXES = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2 * SECOND,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  // iOS reports fractions of a millisecond.
  at: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
});

export const locationSource: LocationSource = {
  async permission() {
    const { status, ios, android } = await Location.getForegroundPermissionsAsync();
    const isVague = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return status === 'granted' && isVague ? 'approximate' : status;
  },

  async requestPermission() {
    // Once Android's "Only this time" has run out, it reports a refusal that can be asked again.
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && canAskAgain) await Location.requestForegroundPermissionsAsync();
  },

  openSystemSettings: () => Linking.openSettings(),

  async recentFix() {
    const known = await Location.getLastKnownPositionAsync({
      maxAge: FIX_WINDOW,
      requiredAccuracy: WORST_ACCURACY_METRES,
    });
    return known && toFix(known);
  },

  async watch(onFix) {
    const watcher = await Location.watchPositionAsync(FREQUENT_FIXES, (at) => onFix(toFix(at)));
    return () => watcher.remove();
  },

  async startBackground() {
    // Android would register the task all the same, and then never feed it.
    if (!(await Location.hasServicesEnabledAsync())) throw new Failure('locationOff');
    if (isRunningInExpoGo()) return false;
    await Location.startLocationUpdatesAsync(ROUTE_TASK, {
      ...FREQUENT_FIXES,
      // Only while the app is out of sight does the module hold fixes back, to hand them over
      // together. It hands over what it holds when the app returns.
      deferredUpdatesInterval: MINUTE,
      activityType: Location.ActivityType.Fitness,
      // Once iOS pauses updates, as it would during a long sniff, it never resumes them.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('walks.notification.title'),
        notificationBody: t('walks.notification.body'),
      },
    });
    return true;
  },

  async stopBackground() {
    // Stopping a task that is not running throws.
    if (isRunningInExpoGo() || !(await Location.hasStartedLocationUpdatesAsync(ROUTE_TASK))) return;
    await Location.stopLocationUpdatesAsync(ROUTE_TASK);
  },
};
