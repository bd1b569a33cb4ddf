import {
  type Change,
  type Clock,
  computeInsights,
  DEFAULT_INSIGHT_RANGE,
  type EventCard,
  eventCards,
  isClear,
  type PatternSide,
  summariseHome,
  type Timeline,
} from '@rdt/core';

const sideOf = ({ count, average }: PatternSide) => ({ count, averageScore: average });

type Card = Pick<Change | EventCard, 'verdict'>;

const changeOf = (card: Card | null) =>
  !card || card.verdict.kind === 'none' ? null : card.verdict.kind;

const cardOf = (card: Card) => ({ change: changeOf(card), changeIsClear: isClear(card.verdict) });

const cardsOf = (change: Card, longView: Card | null) => ({
  ...cardOf(change),
  longView: changeOf(longView),
  longViewIsClear: isClear(longView?.verdict),
});

/** What Home and Insights would show for one dog, unrounded. */
export function reportOf(dogId: string, timeline: Timeline, clock: Clock) {
  const home = summariseHome(timeline, clock, { recovering: false });
  const insights = computeInsights(timeline, clock, DEFAULT_INSIGHT_RANGE);
  const { practice } = insights;
  return {
    dogId,
    enoughData: timeline.enoughData,
    week: { walks: home.week.walks, reactions: home.week.count, averageScore: home.week.average },
    commonestTrigger: home.commonestTrigger?.category ?? null,
    mostChallenging: insights.mostChallenging,
    trend: insights.trend.map(({ average }) => average),
    byHour: insights.hours.map(({ count }) => count),
    ...cardsOf(insights.change, insights.longView),
    categories: insights.categoryChanges.map((card) => ({
      category: card.category,
      ...cardsOf(card, card.longView),
    })),
    events: eventCards(timeline, clock)
      .reverse()
      .map((card) => ({ id: card.event.id, ...cardOf(card) })),
    practice: practice && {
      count: practice.count,
      averageScore: practice.average,
      calmShare: practice.calmShare,
      distance: practice.usualDistance?.distance ?? null,
    },
    medianRecovery: home.recovery?.median ?? null,
    tips: home.tips.map(({ kind }) => kind),
    patterns: insights.patterns.map(({ situation, inside, outside }) => ({
      ...situation,
      inside: sideOf(inside),
      outside: sideOf(outside),
    })),
  };
}
