import { instantOf, LONGEST_WALK, type Records, type RoutedWalk, type Stamp } from '@rdt/core';

const isRunning = ({ state, endedAt }: RoutedWalk) => state === 'active' || endedAt === null;

/**
 * Nothing is recording a restored walk, so one that was running ends at its last point or reaction.
 * Those may be in any file, so such a walk is held back until all have been read.
 */
export function holdRunningWalks() {
  const held: RoutedWalk[] = [];
  const reactions: { walkId: string; occurredAt: Stamp }[] = [];

  function completed(walk: RoutedWalk): RoutedWalk {
    // A reaction from long after was logged under a wrong clock.
    const latest = instantOf(walk.startedAt) + LONGEST_WALK;
    const logged = reactions
      .filter(({ walkId, occurredAt }) => walkId === walk.id && instantOf(occurredAt) <= latest)
      .map(({ occurredAt }) => occurredAt);
    const endedAt = [...walk.route.map(({ t }) => t), ...logged].reduce(
      (last, time) => (instantOf(time) > instantOf(last) ? time : last),
      walk.endedAt ?? walk.startedAt,
    );
    return { ...walk, state: 'completed', endedAt };
  }

  return {
    /** The records without the running walks. */
    sift(records: Records): Records {
      held.push(...records.walks.filter(isRunning));
      for (const { walkId, occurredAt } of records.reactions) {
        if (walkId) reactions.push({ walkId, occurredAt });
      }
      return { ...records, walks: records.walks.filter((walk) => !isRunning(walk)) };
    },
    release: (): RoutedWalk[] => held.map(completed),
  };
}
