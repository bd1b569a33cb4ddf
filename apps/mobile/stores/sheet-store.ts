import type { Position, Reaction } from '@rdt/core';
import { create } from 'zustand';

export interface SheetOpening {
  /** The form's first values. They fix the dog and the time of the press. */
  reaction: Reaction;
  /** The search for where the press happened. A draft that is taken up again has none. */
  locating: Promise<Position | null> | null;
}

export const useSheetStore = create<{ open: SheetOpening | null }>(() => ({ open: null }));

export function openSheet(open: SheetOpening): void {
  useSheetStore.setState({ open });
}

export const closeSheet = () => useSheetStore.setState({ open: null });
