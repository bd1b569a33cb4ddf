import { create } from 'zustand';

export interface Notice {
  message: string;
  /** An error stays until it is closed. */
  isError?: boolean;
  action?: { label: string; run: () => Promise<unknown> | void };
  /** A reaction whose guidance or distance question goes with it. It then stays much longer. */
  followUpFor?: string;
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
