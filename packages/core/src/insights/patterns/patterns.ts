import type { Log } from '../../timeline';
import { commonestSpelling } from '../detail-ranking';
import { scoreTest } from '../evidence/score-test';
import { isHigherBy, type Total, totalOf } from '../figures';
import { groupBy } from '../group';
import type { Selection } from '../selection';
import type { Span } from '../span';
import { listComparisons } from './comparisons';
import type { Situation } from './situation';

/** A pattern needs this many chosen scores inside the situation, and as many outside. */
const FEWEST_FOR_PATTERN = 5;
const SMALLEST_GAP = 1;
/** The chance of any false pattern, shared among all the situations that are tried. */
const RISK = 0.04;

export interface PatternSide extends Total {
  average: number;
  selection: Selection;
}

/** A situation in which the chosen scores were higher. Presets and calm taps are in neither side. */
export interface Pattern {
  situation: Situation;
  inside: PatternSide;
  outside: PatternSide;
}

interface Finding {
  pattern: Pattern;
  certainty: number;
}

function patternOf(situation: Situation, inside: Total, outside: Total, span: Span): Pattern {
  const { from, to, period } = span;
  const side = (total: Total, name: 'inside' | 'outside'): PatternSide => ({
    ...total,
    average: total.sum / total.count,
    selection: { kind: 'pattern', from, to, period, situation, side: name },
  });
  return { situation, inside: side(inside, 'inside'), outside: side(outside, 'outside') };
}

const gapOf = ({ inside, outside }: Pattern) => inside.average - outside.average;

/** The distance cuts overlap and tell one story, so only the most certain is kept. */
function widestGapFirst(findings: Finding[]): Pattern[] {
  const patterns = findings.sort((a, b) => b.certainty - a.certainty).map(({ pattern }) => pattern);
  const distance = patterns.find(({ situation }) => situation.kind === 'distance');
  return patterns
    .filter((pattern) => pattern.situation.kind !== 'distance' || pattern === distance)
    .sort((a, b) => gapOf(b) - gapOf(a));
}

/** The patterns in the logs of a span that ends today. */
export function findPatterns(
  logs: readonly Log[],
  preceding: ReadonlyMap<Log, Log>,
  span: Span,
): Pattern[] {
  const tried = listComparisons(logs, preceding).filter(
    ({ inside, among }) =>
      inside.length >= FEWEST_FOR_PATTERN && among.length - inside.length >= FEWEST_FOR_PATTERN,
  );
  const findings: Finding[] = [];
  for (const [among, comparisons] of groupBy(tried, (comparison) => comparison.among)) {
    const all = totalOf(among);
    const test = scoreTest(among, span.to, { progress: true });
    for (const { situation, inside } of comparisons) {
      const total = totalOf(inside);
      const rest = { count: all.count - total.count, sum: all.sum - total.sum };
      if (!isHigherBy(total, rest, SMALLEST_GAP)) continue;
      const evidence = test(inside, RISK / tried.length, SMALLEST_GAP);
      if (!evidence) continue;
      const named =
        situation.kind === 'detail'
          ? { ...situation, detail: commonestSpelling(inside, situation.detailKey) }
          : situation;
      findings.push({ pattern: patternOf(named, total, rest, span), certainty: evidence.t });
    }
  }
  return widestGapFirst(findings);
}
