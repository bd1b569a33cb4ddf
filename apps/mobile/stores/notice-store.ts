import { create } from 'zustand';

export interface FollowUp {
  reactionId: string;
  /** Guidance, or the question of how close the trigger was or how long recovery took. */
  kind: 'guidance' | 'distance' | 'recovery';
}

export interface Notice {
  message: string;
  /** An error does not time out. */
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

/** Whether the owner has pressed anything since the notice appeared. */
let seen = false;

/** Shows one line above the screen's buttons, in place of the last. */
export function showNotice(notice: Notice): void {
  seen = false;
  useNoticeStore.setState({ notice: { ...notice, serial: ++serial, shownAt: Date.now() } });
}

export const clearNotice = () => useNoticeStore.setState({ notice: null });

export function markNoticeSeen(): void {
  seen = true;
}

/**
 * The owner has come to another screen, dog, sheet or transfer. A notice of the press that led there
 * goes along. An earlier one is left behind, since its "Undo" would seem to be about something else.
 */
export function moveOn(): void {
  if (seen) clearNotice();
}
