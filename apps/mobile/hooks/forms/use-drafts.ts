import { useNavigation } from '@react-navigation/native';

import { useLocker } from '@/hooks/account/use-locker';
import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { useUndoable } from '@/hooks/data/use-undoable';
import { useSwitchDog } from '@/hooks/dogs/use-dogs';
import { useAction } from '@/hooks/ui/use-action';
import { discardDraft, type Draft, keepDraft, listDrafts } from '@/lib/db/drafts';
import { t } from '@/lib/i18n';
import { openSheet } from '@/stores/sheet-store';

export type { Draft };

/** What was entered in a form and neither saved nor discarded, for any dog. */
export const useDrafts = () => useDbQuery(queryKeys.drafts, listDrafts).data ?? [];

export function useDraftActions(listed: Draft) {
  const { db } = useLocker();
  const { navigate } = useNavigation();
  const switchDog = useSwitchDog();
  const write = useDbWrite();
  const confirm = useUndoable();

  /** The list may be a keystroke behind the form that has just closed. */
  const latest = async () =>
    (await listDrafts(db)).find(({ kind, id }) => kind === listed.kind && id === listed.id);

  const resume = useAction(async () => {
    const draft = await latest();
    if (!draft) return;
    const { id, dogId, isNew } = draft;
    if (dogId) switchDog(dogId);
    switch (draft.kind) {
      case 'reaction':
        if (draft.isNew) return openSheet({ reaction: draft.form, locating: null });
        return navigate('ReactionForm', { reactionId: id });
      case 'walk':
        return isNew ? navigate('PastWalk') : navigate('WalkForm', { walkId: id });
      case 'dog':
        return navigate('DogForm', { dogId: isNew ? null : id });
      case 'event':
        return navigate('EventForm', { eventId: isNew ? null : id });
    }
  });

  const discard = useAction(async () => {
    const draft = await latest();
    if (!draft) return;
    await write((db) => discardDraft(db, draft));
    confirm({ message: t('drafts.discarded') }, (db) => keepDraft(db, draft, draft.form));
  });

  return { resume: resume.run, discard: discard.run };
}
