import type { Fix } from '@rdt/core';
import { create } from 'zustand';

import type { LocationPermission } from '@/lib/location/types';

/** The live side of the active walks. The walks and their routes are in the log. */
interface WalkState {
  permission: LocationPermission | null;
  /** `foreground` records only while the app is open; `failed` wanted to record and could not. */
  recording: 'off' | 'foreground' | 'background' | 'failed';
  lastFix: Fix | null;
  /** Goes up whenever route points were stored, which happens outside any screen. */
  routeRevision: number;
}

export const useWalkStore = create<WalkState>(() => ({
  permission: null,
  recording: 'off',
  lastFix: null,
  routeRevision: 0,
}));
