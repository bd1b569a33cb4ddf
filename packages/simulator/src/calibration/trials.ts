import { clockAt, computeInsights, isClear, type Situation, situationKey } from '@rdt/core';

import { seededRandom } from '../random';
import type { Scenario } from './scenarios';
import { type Period, PLANTED, trialDog } from './trial-dog';

export interface Trial {
  scenario: Scenario;
  dogs: number;
  seed: number;
}

/** The end of a Sunday, so that 12 weeks are a full 84 days. */
const CLOCK = clockAt('2026-11-29T23:59:59Z');

const period = (daysBack: number, days: number, logs: number, shift = 0): Period => ({
  from: CLOCK.today - daysBack + 1,
  days,
  logs,
  shift,
});

function insightsOf({ scenario, dogs, seed }: Trial, periods: Period[], kind?: Situation['kind']) {
  const random = seededRandom(seed);
  return Array.from({ length: dogs }, () => {
    const timeline = trialDog(random, scenario, periods, kind);
    const { patterns, change, categoryChanges } = computeInsights(timeline, CLOCK, 12);
    return { patterns, change, categoryChanges };
  });
}

const shareOf = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.filter(test).length / items.length;

/** The share of pattern-free dogs that are shown any pattern. */
export const falsePatterns = (trial: Trial, logs: number): number =>
  shareOf(insightsOf(trial, [period(84, 84, logs)]), ({ patterns }) => patterns.length > 0);

/** The share of dogs whose 2-point pattern is shown. For distance, any cut counts. */
export const foundPatterns = (trial: Trial, kind: Situation['kind'], logs: number): number =>
  shareOf(insightsOf(trial, [period(84, 84, logs)], kind), ({ patterns }) =>
    patterns.some(({ situation }) =>
      kind === 'distance'
        ? situation.kind === kind
        : situationKey(situation) === situationKey(PLANTED[kind]),
    ),
  );

/** The share of dogs with "Clear change" on the overall card, and on any card. */
export function clearChanges(trial: Trial, logs: number, improvement: number) {
  const scenario = { ...trial.scenario, progress: 0 };
  const dogs = insightsOf({ ...trial, scenario }, [
    period(56, 28, logs, improvement / 2),
    period(28, 28, logs, -improvement / 2),
  ]);
  return {
    overall: shareOf(dogs, ({ change }) => isClear(change.verdict)),
    anyCard: shareOf(dogs, (dog) =>
      [dog.change, ...dog.categoryChanges].some(({ verdict }) => isClear(verdict)),
    ),
  };
}
