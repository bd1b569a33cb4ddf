import { reportError } from '../diagnostics/report-error';
import type { Database, Tx } from './database';
import { deleteDraft, type DraftSlot, putDraft } from './drafts';

type Change = (tx: Tx) => PromiseLike<unknown>;

/**
 * Writes one open form's draft. A change takes its place in the database's queue at once, so it never
 * lands after the form's save, and later ones share that place, so fast typing builds no backlog.
 * `onLeft` is called once the form has closed and all is written.
 */
export function openDraftWriter(db: Database, onLeft: () => void) {
  let stored: DraftSlot | null = null;
  let dropped = false;
  let waiting: Change | null = null;
  let written: Promise<unknown> | null = null;

  function write(change: Change) {
    const isQueued = waiting !== null;
    waiting = change;
    if (isQueued) return;
    let started = false;
    written = db.scrub((tx) => {
      const latest = waiting ?? change;
      [started, waiting] = [true, null];
      return latest(tx);
    });
    // A failing disk is shown when the owner saves or closes, not at each letter.
    written.catch((error) => {
      if (!started) waiting = null;
      reportError(error);
    });
  }

  function clear() {
    const slot = stored;
    stored = null;
    if (slot) write((tx) => deleteDraft(tx, slot));
  }

  function leave() {
    written?.then(onLeft, onLeft);
  }

  return {
    keep(slot: DraftSlot, form: object) {
      if (dropped) return;
      stored = slot;
      write((tx) => putDraft(tx, slot, form));
    },
    clear,
    drop() {
      dropped = true;
      clear();
      leave();
    },
    settled: async () => written,
    leave,
  };
}
