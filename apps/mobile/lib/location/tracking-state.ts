import type { Fix } from '@rdt/core';
import { create } from 'zustand';

import type { LocationPermission } from './types';

/** The live side of the active walks. The walks and their routes are in the log. */
interface TrackingState {
  permission: LocationPermission | null;
  /** `foreground` records only while the app is open; `failed` wanted to record and could not. */
  recording: 'off' | 'foreground' | 'background' | 'failed';
  /** The latest fix that the route believed. */
  lastFix: Fix | null;
  /** Goes up whenever route points were stored, which happens outside any screen. */
  routeRevision: number;
}

export const useTracking = create<TrackingState>(() => ({
  permission: null,
  recording: 'off',
  lastFix: null,
  routeRevision: 0,
}));
