import { asCalmTap, instantOf, type Position, type Reaction } from '@rdt/core';
import { useEffect, useState } from 'react';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useDraft } from '@/hooks/forms/use-draft';
import { useAction } from '@/hooks/ui/use-action';
import { isPractising } from '@/lib/db/reactions';
import { t } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';
import { closeSheet, type SheetOpening } from '@/stores/sheet-store';

import { NOWHERE, useReactionForm } from './use-reaction-form';
import { useOfferBack } from './use-reaction-notices';
import { useReactionWrites } from './use-reaction-writes';

/** The sheet's form. Until the owner sets Practice, it follows the walk of the chosen dog and time. */
function useSheetForm({ reaction, locating, isBlank }: SheetOpening) {
  const form = useReactionForm(reaction);
  const { dogId, occurredAt } = form.values;

  const [practice, setPractice] = useState(isBlank ? undefined : reaction.isPractice);
  const { data: walkIsPractising = false } = useDbQuery(
    queryKeys.practising(dogId, occurredAt),
    (db) => isPractising(db, dogId, instantOf(occurredAt)),
  );

  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => void locating?.then(setPosition), [locating]);

  const values = {
    ...form.values,
    ...(form.losesPosition ? NOWHERE : position),
    isPractice: practice ?? walkIsPractising,
  };
  return {
    ...form,
    values,
    // All that the sheet holds is at least as new as its draft on disk.
    changes: values,
    isDirty: form.isDirty || !isBlank,
    set(changes: Partial<Reaction>) {
      if ('isPractice' in changes) setPractice(changes.isPractice);
      form.set(changes);
    },
  };
}

/** One opening of the sheet. What is entered goes to disk as a draft at once, until it is saved. */
export function useQuickReaction(opening: SheetOpening) {
  const { add } = useReactionWrites();
  const offerBack = useOfferBack();
  const form = useSheetForm(opening);
  const { values } = form;
  const draft = useDraft(form, {
    kind: 'reaction',
    id: values.id,
    dogId: values.dogId,
    isNew: true,
  });

  const save = useAction(
    async (reaction: Reaction) => {
      if (!form.check()) return;
      const locating = form.losesPosition ? null : opening.locating;
      await add(reaction, locating, draft.hasInput ? values : undefined);
      draft.drop();
      closeSheet();
    },
    { inline: true },
  );

  const close = useAction(async () => {
    closeSheet();
    try {
      await draft.kept();
      if (draft.hasInput) offerBack(values, { message: t('reactions.draft.kept') });
    } catch (error) {
      const message = t('reactions.draft.notKept', { reason: describeError(error) });
      offerBack(values, { message, isError: true });
    }
  });

  return {
    form,
    failure: save.error,
    close: close.run,
    save: () => save.run(values),
    saveForLater: () => save.run({ ...values, detailPending: true }),
    saveAsCalm: () => save.run(asCalmTap(values)),
  };
}
