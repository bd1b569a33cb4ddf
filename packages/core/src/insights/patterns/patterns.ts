import type { Day } from '../../stamp';
import type { Log } from '../../timeline';
import { commonestSpelling } from '../detail-ranking';
import { categoryOf, type Evidence, scoreTest } from '../evidence/score-test';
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
const RISK = 0.009;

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

/** A situation whose scores are higher, and how sure that is. */
interface Lead extends Comparison {
  totals: Record<'inside' | 'outside', Total>;
  evidence: Evidence;
}

/** The leads among comparisons of the same logs, surest first. */
function leadsOf(comparisons: Comparison[], among: readonly Log[], today: Day): Lead[] {
  const all = totalOf(among);
  const test = scoreTest(among, today, { groupOf: categoryOf, progress: true });
  return comparisons
    .flatMap((comparison) => {
      const inside = totalOf(comparison.inside);
      const outside = { count: all.count - inside.count, sum: all.sum - inside.sum };
      const evidence = isHigherBy(inside, outside, SMALLEST_GAP) && test(comparison.inside);
      return evidence ? [{ ...comparison, totals: { inside, outside }, evidence }] : [];
    })
    .sort((a, b) => b.evidence.t - a.evidence.t);
}

/**
 * The evidence for a detail once the surer details that share its logs are allowed for: large dogs
 * may be hard only because they are the ones off lead.
 */
function apartFromCompany(lead: Lead, surer: readonly Lead[], today: Day): Evidence | null {
  if (lead.situation.kind !== 'detail') return lead.evidence;
  const own = new Set(lead.inside);
  const company = surer.filter(({ inside }) => inside.some((log) => own.has(log)));
  if (company.length === 0) return lead.evidence;
  const groups = new Map<Log, string>();
  for (const { inside, situation } of company.reverse()) {
    inside.forEach((log) => groups.set(log, situationKey(situation)));
  }
  const terms = { groupOf: (log: Log) => groups.get(log), progress: true };
  return scoreTest(lead.among, today, terms)(lead.inside);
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
  const tried = listComparisons(logs, preceding).filter(
    ({ inside, among }) =>
      inside.length >= FEWEST_FOR_PATTERN && among.length - inside.length >= FEWEST_FOR_PATTERN,
  );
  const passes = (evidence: Evidence | null) =>
    evidence !== null &&
    evidence.gap >= SMALLEST_GAP - ROUNDING &&
    evidence.chance <= RISK / tried.length;

  const found = [...groupBy(tried, ({ among }) => among)].flatMap(([among, comparisons]) =>
    leadsOf(comparisons, among, span.to).filter(
      (lead, rank, leads) =>
        passes(lead.evidence) && passes(apartFromCompany(lead, leads.slice(0, rank), span.to)),
    ),
  );
  // The distance cuts overlap and tell one story, so only the surest is kept.
  const distance = found.find(({ situation }) => situation.kind === 'distance');
  return found
    .filter((lead) => lead.situation.kind !== 'distance' || lead === distance)
    .map((lead) => patternOf(lead, span))
    .sort((a, b) => gapOf(b) - gapOf(a));
}
