import {
  type Clock,
  computeInsights,
  DEFAULT_INSIGHT_RANGE,
  isClear,
  type PatternSide,
  summariseHome,
  type Timeline,
} from '@rdt/core';

const sideOf = ({ count, average }: PatternSide) => ({ count, averageScore: average });

/** What Home and Insights would show for one dog, unrounded. */
export function reportOf(dogId: string, timeline: Timeline, clock: Clock) {
  const home = summariseHome(timeline, clock, { recovering: false });
  const insights = computeInsights(timeline, clock, DEFAULT_INSIGHT_RANGE);
  const { verdict } = insights.change;
  return {
    dogId,
    enoughData: timeline.enoughData,
    week: { walks: home.week.walks, reactions: home.week.count, averageScore: home.week.average },
    commonestTrigger: home.commonestTrigger?.category ?? null,
    mostChallenging: insights.mostChallenging,
    trend: insights.trend.map(({ average }) => average),
    byHour: insights.hours.map(({ count }) => count),
    change: verdict.kind === 'none' ? null : verdict.kind,
    changeIsClear: isClear(verdict),
    medianRecovery: home.recovery?.median ?? null,
    tips: home.tips.map(({ kind }) => kind).filter((kind) => kind !== 'general'),
    patterns: insights.patterns.map(({ situation, inside, outside }) => ({
      ...situation,
      inside: sideOf(inside),
      outside: sideOf(outside),
    })),
  };
}
