import type { Position, Reaction } from '@rdt/core';
import { create } from 'zustand';

export interface SheetOpening {
  /** The form's first values. They fix the dog and the time of the press. */
  reaction: Reaction;
  /** The search for where the press happened. Only a reaction that is happening now has one. */
  locating: Promise<Position | null> | null;
  /** Set when the values are only presets. Otherwise they are the owner's, taken up again. */
  isBlank?: boolean;
}

export const useSheetStore = create<{ open: SheetOpening | null }>(() => ({ open: null }));

export function openSheet(open: SheetOpening): void {
  useSheetStore.setState({ open });
}

export const closeSheet = () => useSheetStore.setState({ open: null });
