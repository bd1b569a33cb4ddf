import { CATEGORY_TRAITS, finished, type Position, type Reaction } from '@rdt/core';

import { useDbWrite } from '@/hooks/data/use-db';
import { useUndoable } from '@/hooks/data/use-undoable';
import {
  addReaction,
  attachPosition,
  deleteReaction,
  type ReactionChanges,
  updateReaction,
} from '@/lib/db/reactions';
import { reportError } from '@/lib/diagnostics/report-error';
import { feelSaved } from '@/lib/display/haptics';
import { t } from '@/lib/i18n';
import { formatRecovery, formatTrigger } from '@/lib/i18n/format';
import { phoneStamp } from '@/lib/time/phone-clock';
import type { FollowUp } from '@/stores/notice-store';

const pick = (reaction: Reaction, fields: string[]): ReactionChanges =>
  Object.fromEntries(Object.entries(reaction).filter(([field]) => fields.includes(field)));

function followUpOf(reaction: Reaction): FollowUp | undefined {
  const { id: reactionId, scoreSource, distanceBand, triggerCategory } = reaction;
  if (reaction.recoveryMinutes !== null) return { reactionId, kind: 'guidance' };
  const wantsDistance =
    distanceBand === 'unknown' && CATEGORY_TRAITS[triggerCategory].distanceMatters;
  return scoreSource === 'calmTap' && wantsDistance ? { reactionId, kind: 'distance' } : undefined;
}

/** Every change to a reaction. Each confirms itself once it is on disk, and can be undone. */
export function useReactionWrites() {
  const write = useDbWrite();
  const confirm = useUndoable();

  /** Takes the position if `locating` has found it by now, and else attaches it when it comes. */
  async function add(form: Reaction, locating: Promise<Position | null> | null) {
    const found = await Promise.race([locating, undefined]);
    const reaction = { ...form, ...found, updatedAt: phoneStamp() };
    await write((db) => addReaction(db, reaction));
    feelSaved();
    if (found === undefined) {
      locating
        ?.then((late) => late && write((db) => attachPosition(db, reaction, late, phoneStamp())))
        .catch(reportError);
    }

    const trigger = formatTrigger(reaction);
    const isCalmTap = reaction.scoreSource === 'calmTap';
    confirm(
      {
        message: isCalmTap
          ? t('reactions.stayedCalmAt', { trigger })
          : t('reactions.saved', { trigger, score: reaction.score }),
        followUp: followUpOf(reaction),
      },
      (db) => deleteReaction(db, reaction.id),
    );
  }

  async function change(id: string, changes: ReactionChanges, message: string) {
    const { before, after } = await write((db) => updateReaction(db, id, changes, phoneStamp()));
    const recoveryChanged = after.recoveryMinutes !== before.recoveryMinutes;
    confirm({ message, followUp: recoveryChanged ? followUpOf(after) : undefined }, (db) =>
      updateReaction(db, id, pick(before, Object.keys(changes)), phoneStamp()),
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
    /** `onGone` runs before the screens learn of the deletion, so that one can leave in time. */
    async remove(id: string, onGone: () => void) {
      const { reaction, timerOff } = await write(async (db) => {
        const removed = await deleteReaction(db, id);
        onGone();
        return removed;
      });
      confirm({ message: t('reactions.deleted') }, (db) => addReaction(db, reaction, timerOff));
    },
  };
}
