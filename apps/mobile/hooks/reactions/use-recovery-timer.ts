import { instantOf, isStillTiming, type Reaction, SECOND, timerPhase } from '@rdt/core';
import { useEffect, useEffectEvent, useState } from 'react';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbRefresh, useDbWrite } from '@/hooks/data/use-db';
import { useUndoable } from '@/hooks/data/use-undoable';
import { useNow } from '@/hooks/time/use-clock';
import { useAction } from '@/hooks/ui/use-action';
import { latestNotCalm, setTimerOff, timedReaction } from '@/lib/db/recoveries';
import { t } from '@/lib/i18n';
import { showNotice } from '@/stores/notice-store';

import { useWhose } from './use-reaction-notices';
import { useReactionWrites } from './use-reaction-writes';

/** The reaction whose recovery is being timed, if there is one. */
export const useTimedReaction = (dogId: string) =>
  useDbQuery(queryKeys.timer(dogId), (db) => timedReaction(db, dogId)).data;

/** The answers to how long a reaction took to pass. */
export function useRecoveryAnswers(reaction: Reaction) {
  const write = useDbWrite();
  const confirm = useUndoable();
  const whose = useWhose();
  const { setRecovery } = useReactionWrites();
  const { id } = reaction;

  return {
    answer: useAction((minutes: number) => setRecovery(id, minutes)).run,
    /** Stops the timer or the asking, and leaves the recovery time empty. */
    dismiss: useAction(async () => {
      await write((db) => setTimerOff(db, id, true));
      const message = whose(reaction, t('reactions.timer.dismissed'));
      confirm({ message }, (db) => setTimerOff(db, id, false));
    }).run,
  };
}

/** "Still recovering", which starts the timer. Undefined where none could run for this reaction. */
export function useStillRecovering(reaction: Reaction): (() => void) | undefined {
  const write = useDbWrite();
  const whose = useWhose();
  const { id, dogId } = reaction;
  const { data: couldBeTimed } = useDbQuery(queryKeys.couldBeTimed(id), async (db) => {
    const latest = await latestNotCalm(db, dogId);
    return latest?.reaction.id === id && isStillTiming(latest.reaction, Date.now());
  });
  const start = useAction(async () => {
    await write((db) => setTimerOff(db, id, false));
    showNotice({ message: whose(reaction, t('reactions.timer.started')) });
  });
  return couldBeTimed ? start.run : undefined;
}

/** A timer on show. It runs from the reaction's time. */
export function useRecoveryTimer(reaction: Reaction) {
  const now = useNow(SECOND);
  const at = instantOf(reaction.occurredAt);
  const { answer, dismiss } = useRecoveryAnswers(reaction);
  const [asking, setAsking] = useState<{ timed?: number } | null>(null);

  // It ran out, or the clock was set back to before it. Either changes what the screens should say.
  const isRunning = isStillTiming(reaction, now);
  const reread = useEffectEvent(useDbRefresh());
  useEffect(() => {
    if (!isRunning) void reread();
  }, [isRunning]);

  function settle() {
    const phase = timerPhase(at, Date.now());
    if (phase.kind === 'running') void answer(phase.minutes);
    else setAsking(phase.kind === 'late' ? { timed: phase.minutes } : {});
  }

  return {
    elapsed: isRunning ? now - at : null,
    settle,
    dismiss,
    /** Set while the owner is asked to confirm a time that may only mean a late tap. */
    asking,
    stopAsking: () => setAsking(null),
  };
}
