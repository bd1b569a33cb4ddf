import {
  type Distance,
  finished,
  isEnteredLate,
  type Position,
  type Reaction,
  reactionSchema,
} from '@rdt/core';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbRefresh, useDbWrite } from '@/hooks/data/use-db';
import { useUndoable } from '@/hooks/data/use-undoable';
import {
  addReaction,
  attachPosition,
  deleteReaction,
  type ReactionChanges,
  type StoredReaction,
  takeBackReaction,
  updateReaction,
} from '@/lib/db/reactions';
import { reportError } from '@/lib/diagnostics/report-error';
import { afterFrame } from '@/lib/display/after-frame';
import { feelSaved } from '@/lib/display/haptics';
import { t } from '@/lib/i18n';
import { formatRecovery, formatTrigger, joinFacts } from '@/lib/i18n/format';
import { phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';

import { followUpOf, useOfferBack, useWhose } from './use-reaction-notices';

const pick = (reaction: StoredReaction, fields: string[]): ReactionChanges =>
  Object.fromEntries(Object.entries(reaction).filter(([field]) => fields.includes(field)));

/** Every change to a reaction. Each confirms itself once it is on disk, and can be undone. */
export function useReactionWrites() {
  const locker = useLocker();
  const write = useDbWrite();
  const refresh = useDbRefresh();
  const confirm = useUndoable();
  const whose = useWhose();
  const offerBack = useOfferBack();

  async function takeBack(entered: Reaction) {
    await write((db) => takeBackReaction(db, entered));
    showNotice({ message: t('reactions.undone') });
    offerBack(entered, { message: t('reactions.draft.takenBack') });
  }

  /**
   * Takes the position if `locating` has found it by now, and else attaches it when it comes.
   * `entered` is what the sheet held, for Undo to offer back.
   */
  async function add(
    form: Reaction,
    locating: Promise<Position | null> | null,
    entered?: Reaction,
  ) {
    const found = await Promise.race([locating, undefined]);
    const reaction = reactionSchema.parse({ ...form, ...found, updatedAt: phoneStamp() });
    const timerOff = isEnteredLate(reaction, Date.now());
    await addReaction(locker.db, reaction, timerOff);
    feelSaved();
    // The owner has a dog to see to, so the screens behind catch up once the confirmation is drawn.
    afterFrame(() => void refresh().catch(reportError));
    if (found === undefined) {
      locating
        ?.then((late) => late && write((db) => attachPosition(db, reaction, late, phoneStamp())))
        .catch(reportError);
    }

    const trigger = formatTrigger(reaction);
    const message =
      reaction.scoreSource === 'calmTap'
        ? t('reactions.stayedCalmAt', { trigger })
        : t('reactions.saved', { trigger, score: reaction.score });
    const notice = {
      message: whose(reaction, joinFacts(message, reaction.isPractice && t('reactions.practice'))),
      followUp: followUpOf({ ...reaction, timerOff }),
    };
    if (!entered) return confirm(notice, (db) => deleteReaction(db, reaction.id));
    showNotice({ ...notice, action: { label: t('common.undo'), run: () => takeBack(entered) } });
  }

  async function change(id: string, changes: ReactionChanges, message: string) {
    const { before, after } = await write((db) => updateReaction(db, id, changes, phoneStamp()));
    confirm({ message: whose(after, message), followUp: followUpOf(after, before) }, (db) =>
      updateReaction(db, id, pick(before, [...Object.keys(changes), 'timerOff']), phoneStamp()),
    );
  }

  return {
    add,
    change,
    finish: (reaction: Reaction) =>
      change(reaction.id, finished(reaction), t('reactions.confirmed')),
    setRecovery: (id: string, recoveryMinutes: number) =>
      change(
        id,
        { recoveryMinutes },
        t('reactions.recovery.saved', { recovery: formatRecovery(recoveryMinutes) }),
      ),
    /** Completes a log whose notice is still on show, and so brings none of its own. */
    setDistance: (id: string, distanceBand: Distance) =>
      write((db) => updateReaction(db, id, { distanceBand }, phoneStamp())),
    /** `onGone` runs before the screens learn of the deletion, so that one can leave in time. */
    async remove(id: string, onGone: () => void) {
      const { reaction, timerOff } = await write(async (db) => {
        const removed = await deleteReaction(db, id);
        onGone();
        return removed;
      });
      const message = t(
        reaction.scoreSource === 'calmTap' ? 'reactions.calmDeleted' : 'reactions.deleted',
      );
      confirm({ message: whose(reaction, message) }, (db) => addReaction(db, reaction, timerOff));
    },
  };
}
