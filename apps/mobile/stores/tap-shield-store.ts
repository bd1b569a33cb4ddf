import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

export const useTapShieldStore = create(() => ({ raised: false }));

let lowering: ReturnType<typeof setTimeout> | undefined;

/**
 * Swallows the second half of a double tap. A save is quicker than a jolted thumb, so that tap
 * would save again, or press whatever the first one brought under it.
 */
export function shieldTaps(): void {
  useTapShieldStore.setState({ raised: true });
  clearTimeout(lowering);
  lowering = setTimeout(() => useTapShieldStore.setState({ raised: false }), DOUBLE_TAP_MS);
}
