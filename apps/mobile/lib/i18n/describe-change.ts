import type {
  CategoryChange,
  Change,
  ChangeVerdict,
  Comparison,
  Judgement,
  LongView,
  NoVerdict,
} from '@rdt/core';

import type { Accent, IconName } from '@/theme';

import { t } from '.';
import { formatAverage, formatDate, formatRate, joinFacts } from './format';
import { formatLogs, joinLines, joinSentences } from './format-insights';

// Home, Insights and the summary all take these sentences, so that none claims more than another.

export interface VerdictText {
  icon: IconName;
  accent: Accent;
  answer: string;
  /** "Clear change" or "Early sign". */
  strength?: string;
  /** What to bear in mind, in whole sentences. It can be empty. */
  note: string;
}

const VERDICT_LOOKS = {
  improving: { icon: 'trending-down', accent: 'calm' },
  worsening: { icon: 'trending-up', accent: 'moderate' },
  steady: { icon: 'trending-neutral', accent: 'tint' },
} as const;

/** Reactions per walk are worth a sentence once this many move by more than this factor. */
const NOTABLE_COUNT = 5;
const NOTABLE_RATIO = 2;
/** So is what practice hides, once the real average moves by this much. */
const NOTABLE_POINTS = 0.5;

function whyNoVerdict({ reason }: NoVerdict, { recent }: Change): string {
  if (reason.kind !== 'fewLately') {
    const date = formatDate(reason.firstComparison, 'd MMMM');
    return t(reason.moreLogsHelp ? 'change.needsLogs' : `change.${reason.kind}`, { date });
  }
  const reactions = formatLogs(recent);
  if (reason.goodNews) {
    return t('change.goodNews', { reactions, walks: t('walks.count', { count: recent.walks }) });
  }
  if (recent.count + recent.walks > 0) return t('change.fewLately', { reactions });
  return t('change.nothingSince', { date: formatDate(reason.lastDay) });
}

/** Why there is no verdict, and whether more logs would help. */
export const explainNoVerdict = (verdict: NoVerdict, change: Change): string =>
  joinSentences(whyNoVerdict(verdict, change), verdict.reason.moreLogsHelp && t('change.logsHelp'));

/** The same, after what is known so far. */
function describeNoVerdict(verdict: NoVerdict, change: Change): string {
  const { soFar, reason } = verdict;
  const known = t(soFar.count > 1 ? 'change.soFar' : 'change.soFarFew', {
    logs: formatLogs(soFar),
    average: formatAverage(soFar.average),
  });
  return joinSentences(reason.kind !== 'fewLately' && known, explainNoVerdict(verdict, change));
}

/** What accounts for a change other than the dog, if anything does. */
const describeOnlyFrom = ({ kind, onlyFrom }: ChangeVerdict): string | null =>
  onlyFrom && t(`change.onlyFrom.${kind}.${onlyFrom}`);

/** That, or else a kind word about a worse month. */
function describeCaveat(verdict: ChangeVerdict, { stillCalm }: Comparison): string | null {
  if (verdict.kind === 'improving') return describeOnlyFrom(verdict);
  if (stillCalm) return t('change.stillCalm');
  // An early sign has said already that it may be an ordinary up or down.
  const kindWord = joinSentences(
    verdict.strength === 'clear' && t('change.setbacks'),
    t('change.askVet'),
  );
  return describeOnlyFrom(verdict) ?? kindWord;
}

/** Steady scores can hide that reactions became much rarer, or more frequent. */
function describeRateShift({ perWalk, recent: { walks } }: Comparison): string | null {
  if (!perWalk) return null;
  const { earlier, recent } = perWalk;
  const rarer = recent.rate < earlier.rate;
  const [higher, lower] = rarer ? [earlier, recent] : [recent, earlier];
  if (higher.count < NOTABLE_COUNT || higher.rate <= NOTABLE_RATIO * lower.rate) return null;
  return t(rarer ? 'change.rarer' : 'change.commoner', {
    count: recent.count,
    walks,
    earlier: formatRate(earlier.rate),
    recent: formatRate(recent.rate),
  });
}

/** The real encounters' averages, where practice makes or hides a change. */
function describeRealShift(verdict: Judgement, { withoutPractice }: Comparison): string | null {
  const [earlier, recent] = [withoutPractice?.earlier.average, withoutPractice?.recent.average];
  if (!earlier || !recent) return null;
  const matters =
    verdict.kind === 'steady'
      ? Math.abs(earlier - recent) >= NOTABLE_POINTS
      : verdict.onlyFrom === 'practice';
  const averages = { earlier: formatAverage(earlier), recent: formatAverage(recent) };
  return matters ? t('change.withoutPractice', averages) : null;
}

/** Everything but the answer, which each kind of comparison words for itself. */
export function describeJudgement(
  verdict: Judgement,
  comparison: Comparison,
): Omit<VerdictText, 'answer'> {
  const real = describeRealShift(verdict, comparison);
  if (verdict.kind === 'steady') {
    const { earlier, recent, justUnderHalf } = comparison;
    const fell = recent.sum / recent.count < earlier.sum / earlier.count;
    const rounding = justUnderHalf && t(fell ? 'change.littleLower' : 'change.littleHigher');
    const note = joinSentences(rounding, describeRateShift(comparison), real);
    return { ...VERDICT_LOOKS.steady, note };
  }
  const { icon, accent } = VERDICT_LOOKS[verdict.kind];
  return {
    icon,
    accent: verdict.kind === 'worsening' && comparison.stillCalm ? 'tint' : accent,
    strength: t(`change.strength.${verdict.strength}`),
    note: joinSentences(
      verdict.strength === 'early' && t('change.mayBeChance'),
      describeCaveat(verdict, comparison),
      real,
    ),
  };
}

/** The last four weeks against the four before, for the dog or for one trigger. */
export function describeChange(change: Change | CategoryChange): VerdictText {
  const { verdict } = change;
  if (verdict.kind !== 'none') {
    return { ...describeJudgement(verdict, change), answer: t(`change.answer.${verdict.kind}`) };
  }
  const waiting = { icon: 'paw', accent: 'tint' } as const;
  if ('category' in change) {
    return {
      ...waiting,
      answer: t('change.tooFewOfTrigger'),
      note: t('change.tooFewOfTriggerWhy'),
    };
  }
  const { reason } = verdict;
  const note = describeNoVerdict(verdict, change);
  return reason.kind === 'fewLately' && reason.goodNews
    ? { icon: 'check', accent: 'calm', answer: t('change.answer.goodNews'), note }
    : { ...waiting, answer: t(`change.answer.${reason.kind}`), note };
}

/** The first four weeks against the last four. */
export const describeLongView = (longView: LongView): VerdictText => ({
  ...describeJudgement(longView.verdict, longView),
  answer: t(`change.longView.${longView.verdict.kind}`),
});

function describeLately({ verdict, stillCalm }: CategoryChange): string | null {
  if (verdict.kind === 'none') return null;
  if (verdict.kind === 'steady') return t('change.trigger.steady');
  const { kind, strength, onlyFrom } = verdict;
  if (kind === 'worsening' && stillCalm) return t('change.trigger.allCalm');
  return joinFacts(
    kind === 'worsening' && t('change.trigger.worsening'),
    t(`change.strength.${strength}`),
    onlyFrom !== 'mix' && onlyFrom && t(`change.onlyFromShort.${onlyFrom}`),
  );
}

/** A trigger's line in a list. One that has come far never needs work without saying so. */
export function describeTriggerChange(change: CategoryChange): string {
  const { comeFar, longView, standing } = change;
  const start = formatAverage(longView?.earlier.average ?? null);
  const progress =
    comeFar && standing === 'needsWork' && t('change.trigger.downFrom', { average: start });
  return joinLines(describeLately(change), progress);
}
