import { useEffect } from 'react';

import { useDogStore } from '@/stores/dog-store';
import { clearNotice, moveOn } from '@/stores/notice-store';
import { useSheetStore } from '@/stores/sheet-store';
import { useTransferStore } from '@/stores/transfer-store';

/**
 * The one place that takes notices away: when the owner moves on, and when the account's screens go.
 * Returns what the navigator calls at each of its own moves.
 */
export function useMovingOn(): () => void {
  useEffect(() => {
    const stops = [
      useDogStore.subscribe(moveOn),
      useSheetStore.subscribe(moveOn),
      useTransferStore.subscribe(moveOn),
    ];
    return () => {
      for (const stop of stops) stop();
      clearNotice();
    };
  }, []);
  return moveOn;
}
