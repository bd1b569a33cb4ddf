import type { Random } from '../random';
import type { Diary } from './scenarios';
import {
  harderDetail,
  helpfulEvent,
  idleEvent,
  lastingDrop,
  type OneLook,
  slowGain,
  unchangedDog,
} from './trials';

/** One dog's fate in each trial of a diary that is read every week. */
export const followDogs = (random: Random, diary: Diary) => ({
  ...unchangedDog(random, diary),
  lastingDrop: lastingDrop(random, diary),
  slowGain: slowGain(random, diary),
  harderDetail: harderDetail(random, diary),
  idleEvent: idleEvent(random, diary),
  helpfulEvent: helpfulEvent(random, diary),
});

interface Target {
  outcome: keyof ReturnType<typeof followDogs>;
  label: string;
  bound: 'at most' | 'at least';
  percent: number;
}

const target = (
  outcome: Target['outcome'],
  bound: Target['bound'],
  percent: number,
  label: string,
): Target => ({ outcome, bound, percent, label });

/** What must hold for the usual diary. */
export const TARGETS = [
  target('overall', 'at most', 10, 'Unchanged dogs ever told "Clear change"'),
  target('onlyCategory', 'at most', 5, 'The category cards add'),
  target('pattern', 'at most', 10, 'Pattern-free dogs ever shown a pattern'),
  target('lastingDrop', 'at least', 80, 'A lasting 2-point drop clear within 10 weeks'),
  target('slowGain', 'at least', 80, '3 points over 26 weeks clear at the end'),
  target('harderDetail', 'at least', 80, 'A 2-point detail shown by week 10'),
  target('idleEvent', 'at most', 5, 'An idle event after the worst fortnight ever clear'),
  target('helpfulEvent', 'at least', 75, 'An event with a 2-point drop clear after 8 weeks'),
];

/** Without a kind, the dog has no pattern, and any that shows is false. */
export const ONE_LOOK_TRIALS: Record<string, OneLook> = {
  'False, 30': { logs: 30 },
  'False, 120': { logs: 120 },
  'Distance, 60': { kind: 'distance', logs: 60 },
  'Time of day, 60': { kind: 'timeOfDay', logs: 60 },
  'Stacking, 60': { kind: 'stacking', logs: 60 },
  'Detail, 120': { kind: 'detail', logs: 120 },
};
