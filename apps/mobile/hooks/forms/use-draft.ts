import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { queryKeys } from '@/hooks/data/query-keys';
import { openDraftWriter } from '@/lib/db/draft-writer';
import { type DraftSlot, readDraft } from '@/lib/db/drafts';
import { reportError } from '@/lib/diagnostics/report-error';

import type { Form } from './use-form';

export type { DraftSlot };

/**
 * Keeps what the owner enters in a form on disk, from the first change until it is saved or
 * discarded, and fills the form with what an earlier visit left there.
 */
export function useDraft<Values extends object>(form: Form<Values>, slot: DraftSlot) {
  const { db } = useLocker();
  const client = useQueryClient();
  const [writer] = useState(() =>
    openDraftWriter(db, () => void client.invalidateQueries({ queryKey: queryKeys.drafts })),
  );
  const [wasLeft, setWasLeft] = useState(false);

  const resume = useEffectEvent((left: object | undefined) => {
    if (!left) return;
    writer.keep(slot, left);
    form.set({ ...left, ...form.changes });
    setWasLeft(true);
  });
  const read = useEffectEvent(() => readDraft(db, slot).then(resume));
  useEffect(() => void read().catch(reportError), []);

  const { values, changes, isDirty } = form;
  // A new record that was taken up again opens on what the owner entered, so it is never empty.
  const hasInput = isDirty || (wasLeft && slot.isNew);
  const edited = useEffectEvent(() => {
    if (hasInput) writer.keep(slot, slot.isNew ? values : changes);
    else writer.clear();
  });
  useEffect(() => edited(), [values, hasInput]);
  useEffect(() => () => writer.leave(), [writer]);

  return {
    hasInput,
    /** Whether the form holds input from an earlier visit. */
    wasLeft,
    /** Resolves once the input is on disk, and rejects if it could not be kept. */
    kept: writer.settled,
    /** After a save, or when the owner discards the input. The form keeps no draft from then on. */
    drop: writer.drop,
  };
}
