import { asCalmTap, type Position, type Reaction } from '@rdt/core';
import { useEffect, useState } from 'react';

import { useDraft } from '@/hooks/forms/use-draft';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';
import { showNotice } from '@/stores/notice-store';
import { closeSheet, openSheet, type SheetOpening } from '@/stores/sheet-store';

import { useReactionForm } from './use-reaction-form';
import { useReactionWrites } from './use-reaction-writes';

const NOWHERE = { lat: null, lng: null };

/** One opening of the sheet. What is entered goes to disk as a draft at once, until it is saved. */
export function useQuickReaction({ reaction: opened, locating }: SheetOpening) {
  const { add } = useReactionWrites();
  const form = useReactionForm(opened);
  const { values } = form;

  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => void locating?.then(setPosition), [locating]);

  // The phone's position says nothing about a reaction that happened earlier.
  const backdated = values.occurredAt !== opened.occurredAt;
  const placed = (reaction: Reaction) => ({ ...reaction, ...(backdated ? NOWHERE : position) });

  const { id, dogId } = values;
  const slot = { kind: 'reaction', id, dogId, isNew: true } as const;
  const draft = useDraft({ ...form, values: placed(values) }, slot);

  const save = useAction(
    async (finish: (reaction: Reaction) => Reaction) => {
      const reaction = form.check();
      if (!reaction) return;
      await add(finish(placed(reaction)), backdated ? null : locating);
      draft.drop();
      closeSheet();
    },
    { inline: true },
  );

  async function close() {
    closeSheet();
    const run = () => openSheet({ reaction: placed(values), locating: null });
    const action = { label: t('drafts.resume'), run };
    try {
      await draft.kept();
      if (draft.hasInput) showNotice({ message: t('reactions.draft.kept'), action });
    } catch (error) {
      const message = t('reactions.draft.notKept', { reason: describeError(error) });
      showNotice({ message, isError: true, action });
    }
  }

  return {
    form,
    failure: save.error,
    close,
    save: () => save.run((reaction) => reaction),
    saveForLater: () => save.run((reaction) => ({ ...reaction, detailPending: true })),
    saveAsCalm: () => save.run(asCalmTap),
  };
}
