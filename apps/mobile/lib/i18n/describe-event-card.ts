import type { Day, EventCard, EventWait } from '@rdt/core';

import { t } from '.';
import { describeJudgement, type VerdictText } from './describe-change';
import { formatDate } from './format';
import { formatPastDay, joinSentences } from './format-insights';

const describeWait = (wait: EventWait): string =>
  wait.kind === 'tooSoon'
    ? t('change.event.tooSoonWhy', { date: formatDate(wait.readyOn, 'd MMMM') })
    : t(`change.event.${wait.kind}Why`, { chosen: wait.chosen, wanted: wait.wanted });

/** What else could account for the change since an event. It can be empty. */
function describeDoubts({ alreadyMoving, afterHardSpell, nearby }: EventCard): string {
  const events = nearby.map(({ label }) => t('change.event.quoted', { label })).join(', ');
  return joinSentences(
    alreadyMoving && t('change.event.alreadyMoving'),
    afterHardSpell && t('change.event.afterHardSpell'),
    nearby.length > 0 && t('change.event.nearby', { events }),
  );
}

/** The same in a few words, for a row. */
export function hintAtDoubts({ verdict, alreadyMoving, nearby }: EventCard): string | false {
  if (alreadyMoving) return t('change.event.alreadyMovingShort');
  return 'strength' in verdict && nearby.length > 0 && t('change.event.nearbyShort');
}

/** What has happened since an event. It never says that the event was the cause. */
export function describeEventCard(card: EventCard, today: Day): VerdictText {
  const { event, verdict } = card;
  const vet = event.kind === 'medication' && t('change.event.medication');
  if (verdict.kind === 'none') {
    const answer = t(`change.event.${verdict.reason.kind}`);
    const note = joinSentences(describeWait(verdict.reason), vet);
    return { icon: 'timer-sand', accent: 'tint', answer, note };
  }
  const words = describeJudgement(verdict, card);
  return {
    ...words,
    answer: t(`change.event.${verdict.kind}`, { date: formatPastDay(event.day, today) }),
    note: joinSentences(words.note, describeDoubts(card), vet),
  };
}
