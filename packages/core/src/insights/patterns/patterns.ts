import type { Day } from '../../stamp';
import type { Log } from '../../timeline';
import { commonestSpelling } from '../detail-ranking';
import {
  categoryOf,
  chosenOnly,
  type Evidence,
  type ScoreTest,
  scoreTest,
} from '../evidence/score-test';
import { isHigherBy, type Total, totalOf } from '../figures';
import { groupBy } from '../group';
import type { Selection } from '../selection';
import type { Span } from '../span';
import { type Comparison, listComparisons } from './comparisons';
import { type Situation, situationKey } from './situation';

/** A pattern needs this many chosen scores inside the situation, and as many outside. */
const FEWEST_FOR_PATTERN = 5;
const SMALLEST_GAP = 1;
const ROUNDING = 1e-9;
/** The chance of any false pattern at one look, shared among all the situations that are tried. */
const RISK = 0.0075;
/** In terms of inside × outside ÷ all: see `weightOf`. */
const DECISIVE_SIZE = 9;
/** Enough for a common situation to show a gap of little over a point. */
const LEAST_COMMON_WEIGHT = 0.1;
/**
 * A detail is tested in its category's logs, which may vary more than the others. It passes there
 * alone at this multiple of its risk…
 */
const ALONE = 0.1;
/** …or at this one, if it also passes among all the logs, which show better how each day went. */
const BORNE_OUT = 3;

export interface PatternSide extends Total {
  average: number;
  selection: Selection;
}

/** A situation in which the chosen scores were higher. No other log is in either side. */
export interface Pattern {
  situation: Situation;
  inside: PatternSide;
  outside: PatternSide;
}

/** A situation whose plain average is high enough. */
interface Candidate extends Comparison {
  totals: Record<'inside' | 'outside', Total>;
  risk: number;
}

interface Lead extends Candidate {
  evidence: Evidence;
}

/**
 * A situation's part of the risk. Most goes where it decides the answer, at about 12 logs against
 * 36: a much rarer situation seldom passes at any risk, and a much commoner one needs little.
 */
function weightOf({ inside, among }: Comparison): number {
  const size = (inside.length * (among.length - inside.length)) / among.length / DECISIVE_SIZE;
  return size < 1 ? size ** 3 : Math.max(size ** -3, LEAST_COMMON_WEIGHT);
}

function candidatesOf(comparisons: readonly Comparison[]): Candidate[] {
  const tried = comparisons.filter(
    ({ inside, among }) =>
      inside.length >= FEWEST_FOR_PATTERN && among.length - inside.length >= FEWEST_FOR_PATTERN,
  );
  const weights = tried.reduce((sum, comparison) => sum + weightOf(comparison), 0);
  return [...groupBy(tried, ({ among }) => among)].flatMap(([among, group]) => {
    const all = totalOf(among);
    return group.flatMap((comparison) => {
      const inside = totalOf(comparison.inside);
      const outside = { count: all.count - inside.count, sum: all.sum - inside.sum };
      if (!isHigherBy(inside, outside, SMALLEST_GAP)) return [];
      const risk = (RISK * weightOf(comparison)) / weights;
      return [{ ...comparison, totals: { inside, outside }, risk }];
    });
  });
}

/** The test on some logs, which is prepared once for all the situations among them. */
function testsUpTo(today: Day): (logs: readonly Log[]) => ScoreTest {
  const tests = new Map<readonly Log[], ScoreTest>();
  return (logs) => {
    const test = tests.get(logs) ?? scoreTest(logs, today, { groupOf: categoryOf, progress: true });
    tests.set(logs, test);
    return test;
  };
}

/**
 * The test of a detail apart from the surer details that share its logs: large dogs may be hard
 * only for being the ones off lead. Null when it keeps no such company.
 */
function testApart({ inside, among }: Lead, surer: readonly Lead[], today: Day): ScoreTest | null {
  const own = new Set(inside);
  const company = new Map<Log, string>();
  for (const other of [...surer].reverse()) {
    if (other.among !== among || !other.inside.some((log) => own.has(log))) continue;
    const name = situationKey(other.situation);
    other.inside.forEach((log) => company.set(log, name));
  }
  const terms = { groupOf: (log: Log) => company.get(log), progress: true };
  return company.size > 0 ? scoreTest(among, today, terms) : null;
}

const passes = (evidence: Evidence | null) =>
  evidence !== null && evidence.isBeyondChance && evidence.gap >= SMALLEST_GAP - ROUNDING;

/** The candidates that chance does not explain, surest first. */
function confirmed(candidates: readonly Candidate[], chosen: readonly Log[], today: Day): Lead[] {
  const testOn = testsUpTo(today);
  const leads = candidates
    .flatMap((candidate) => {
      const { situation, among, inside, risk } = candidate;
      const evidence = testOn(among)(inside, situation.kind === 'detail' ? ALONE * risk : risk);
      return evidence ? [{ ...candidate, evidence }] : [];
    })
    .sort((a, b) => b.evidence.t - a.evidence.t);

  return leads.filter((lead, rank) => {
    const { situation, among, inside, risk, evidence } = lead;
    if (situation.kind !== 'detail') return passes(evidence);
    const holdsAt = (test: ScoreTest, times: number) => passes(test(inside, times * risk));
    const isHarder =
      passes(evidence) || (holdsAt(testOn(among), BORNE_OUT) && holdsAt(testOn(chosen), 1));
    const apart = isHarder && testApart(lead, leads.slice(0, rank), today);
    return apart ? holdsAt(apart, BORNE_OUT) : isHarder;
  });
}

function patternOf({ situation: found, inside, totals }: Lead, span: Span): Pattern {
  const situation =
    found.kind === 'detail'
      ? { ...found, detail: commonestSpelling(inside, found.detailKey) }
      : found;
  const { from, to, period } = span;
  const sideOf = (side: keyof Lead['totals']): PatternSide => ({
    ...totals[side],
    average: totals[side].sum / totals[side].count,
    selection: { kind: 'pattern', from, to, period, situation, side },
  });
  return { situation, inside: sideOf('inside'), outside: sideOf('outside') };
}

const gapOf = ({ inside, outside }: Pattern) => inside.average - outside.average;

/** The patterns in the logs of a span that ends today, widest gap first. */
export function findPatterns(
  logs: readonly Log[],
  preceding: ReadonlyMap<Log, Log>,
  span: Span,
): Pattern[] {
  const chosen = chosenOnly(logs);
  const found = confirmed(candidatesOf(listComparisons(chosen, preceding)), chosen, span.to);
  // The distance cuts overlap and tell one story, so only the surest is kept.
  const distance = found.find(({ situation }) => situation.kind === 'distance');
  return found
    .filter((lead) => lead.situation.kind !== 'distance' || lead === distance)
    .map((lead) => patternOf(lead, span))
    .sort((a, b) => gapOf(b) - gapOf(a));
}
