import { asCalmTap, type Position, type Reaction } from '@rdt/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import type { Database } from '@/lib/db/database';
import { discardDraft, keepDraft } from '@/lib/db/drafts';
import { reportError } from '@/lib/diagnostics/report-error';
import { t } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';
import { showNotice } from '@/stores/notice-store';
import { closeSheet, openSheet, type SheetOpening } from '@/stores/sheet-store';

import { useReactionForm } from './use-reaction-form';
import { useReactionWrites } from './use-reaction-writes';

const NOWHERE = { lat: null, lng: null };

/** One opening of the sheet. Typed text goes to disk as a draft at once, until it is saved. */
export function useQuickReaction({ reaction: opened, locating }: SheetOpening) {
  const { db } = useLocker();
  const write = useDbWrite();
  const { add } = useReactionWrites();
  const form = useReactionForm(opened);
  const { values, hasTypedText } = form;

  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => void locating?.then(setPosition), [locating]);

  // The phone's position says nothing about a reaction that happened earlier.
  const backdated = values.occurredAt !== opened.occurredAt;
  const placed = (reaction: Reaction) => ({ ...reaction, ...(backdated ? NOWHERE : position) });

  const hasDraft = useRef(locating === null);
  async function syncDraft(db: Database) {
    if (!hasTypedText && !hasDraft.current) return;
    hasDraft.current = hasTypedText;
    await (hasTypedText ? keepDraft(db, placed(values)) : discardDraft(db, opened.id));
  }
  // A failing disk is reported when the owner saves or closes, not at each letter.
  const edited = useEffectEvent(() => syncDraft(db).catch(reportError));
  useEffect(() => void edited(), [values, position]);

  const save = useAction(
    async (finish: (reaction: Reaction) => Reaction) => {
      const reaction = form.check();
      if (!reaction) return;
      await add(finish(placed(reaction)), backdated ? null : locating);
      closeSheet();
    },
    { inline: true },
  );

  async function close() {
    closeSheet();
    const run = () => openSheet({ reaction: placed(values), locating: null });
    const action = { label: t('reactions.draft.resume'), run };
    try {
      await write(syncDraft);
      if (hasTypedText) showNotice({ message: t('reactions.draft.kept'), action });
      else if (form.isDirty) showNotice({ message: t('reactions.draft.closed'), action });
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
