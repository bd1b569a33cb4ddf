import { create } from 'zustand';

export interface FollowUp {
  reactionId: string;
  /** Guidance for its recovery time, or the question of how close the trigger was. */
  kind: 'guidance' | 'distance';
}

export interface Notice {
  message: string;
  /** An error stays until it is closed. */
  isError?: boolean;
  action?: { label: string; run: () => Promise<unknown> | void };
  /** What goes with the confirmation of a reaction. */
  followUp?: FollowUp;
}

interface NoticeState {
  notice: (Notice & { serial: number; shownAt: number }) | null;
}

export const useNoticeStore = create<NoticeState>(() => ({ notice: null }));

let serial = 0;

/** Shows one line above the screen's buttons, in place of the last. */
export const showNotice = (notice: Notice) =>
  useNoticeStore.setState({ notice: { ...notice, serial: ++serial, shownAt: Date.now() } });

export const clearNotice = () => useNoticeStore.setState({ notice: null });

/** A follow-up is large, and belongs to the screen that it was shown for. */
export function clearFollowUp(): void {
  if (useNoticeStore.getState().notice?.followUp) clearNotice();
}

/** For a move to a form or another dog, where "Undo" would seem to be about something else. */
export function clearConfirmation(): void {
  if (!useNoticeStore.getState().notice?.isError) clearNotice();
}
