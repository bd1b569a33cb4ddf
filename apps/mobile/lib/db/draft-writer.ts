import { reportError } from '../diagnostics/report-error';
import type { Database } from './database';
import { discardDraft, type DraftSlot, keepDraft } from './drafts';

/**
 * Writes one open form's draft. While a write is under way, only the latest change waits for it, so
 * fast typing builds no queue. `onLeft` is called once the form has closed and all is written.
 */
export function openDraftWriter(db: Database, onLeft: () => void) {
  let stored: DraftSlot | null = null;
  let dropped = false;
  let latest: (() => Promise<unknown>) | null = null;
  let written: Promise<unknown> = Promise.resolve();

  function write(job: () => Promise<unknown>) {
    latest = job;
    const run = () => (latest === job ? job() : undefined);
    written = written.then(run, run);
    // A failing disk is shown when the owner saves or closes, not at each letter.
    written.catch(reportError);
  }

  function clear() {
    const slot = stored;
    stored = null;
    if (slot) write(() => discardDraft(db, slot));
  }

  function leave() {
    if (latest) written.then(onLeft, onLeft);
  }

  return {
    keep(slot: DraftSlot, form: object) {
      if (dropped) return;
      stored = slot;
      write(() => keepDraft(db, slot, form));
    },
    clear,
    drop() {
      dropped = true;
      clear();
      leave();
    },
    settled: () => written,
    leave,
  };
}
