import { CATEGORY_TRAITS, type Reaction, scoreBand, snapOrBite } from '@rdt/core';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDogs } from '@/hooks/dogs/use-dogs';
import type { StoredReaction } from '@/lib/db/reactions';
import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/format';
import { type FollowUp, type Notice, showNotice } from '@/stores/notice-store';
import { openSheet } from '@/stores/sheet-store';

/** What a save or an edit brought that calls for a question or for guidance. */
function followUpKind(after: StoredReaction, before?: StoredReaction): FollowUp['kind'] | null {
  if (after.timerOff && !before?.timerOff) return 'recovery';
  const { recoveryMinutes, scoreSource } = after;
  const grave = snapOrBite(after.behaviours);
  if (grave && grave !== snapOrBite(before?.behaviours ?? [])) return 'guidance';
  if (recoveryMinutes !== null && recoveryMinutes !== before?.recoveryMinutes) return 'guidance';
  if (before) return null;
  if (scoreSource === 'chosen' && scoreBand(after.score) === 'high') return 'guidance';
  const wantsDistance =
    after.distanceBand === 'unknown' && CATEGORY_TRAITS[after.triggerCategory].distanceMatters;
  return scoreSource === 'calmTap' && wantsDistance ? 'distance' : null;
}

export function followUpOf(after: StoredReaction, before?: StoredReaction): FollowUp | undefined {
  const kind = followUpKind(after, before);
  return kind ? { reactionId: after.id, kind } : undefined;
}

/** Returns a function that offers the sheet's input back, unless Home's list of drafts is doing so. */
export function useOfferBack() {
  const queries = useQueryClient().getQueryCache();
  return (reaction: Reaction, notice: Notice) => {
    const isListed = !notice.isError && queries.find({ queryKey: queryKeys.drafts })?.isActive();
    const run = () => openSheet({ reaction, locating: null });
    if (!isListed) showNotice({ ...notice, action: { label: t('drafts.resume'), run } });
  };
}

/** Returns a function that puts the dog's name before a notice, where there are several dogs. */
export function useWhose() {
  const dogs = useDogs();
  return ({ dogId }: Pick<Reaction, 'dogId'>, message: string) =>
    joinFacts(dogs.length > 1 && dogs.find(({ id }) => id === dogId)?.name, message);
}
