import type { Change, ChangeVerdict, Day, News, NoVerdict, Selection, Status } from '@rdt/core';

import type { Accent, IconName } from '@/theme';

import { t } from '.';
import { describeJudgement, explainNoVerdict } from './describe-change';
import { describeTook } from './describe-highlights';
import { formatAverage, formatDay, joinFacts } from './format';
import { formatTriggers, joinSentences } from './format-insights';

interface StatusText {
  icon: IconName;
  accent: Accent;
  label: string;
  sentence: string;
  detail?: string;
  /** The logs that the words count, if they count any. */
  logs?: { title: string; selection: Selection };
}

/** A smaller gain since the start, in points, gets more modest words. */
const LONG_WAY = 2;

function describeSoFar(verdict: NoVerdict, change: Change, name: string): StatusText {
  const { reason, soFar } = verdict;
  const why = explainNoVerdict(verdict, change);
  if (reason.kind === 'fewLately') {
    return {
      ...(reason.goodNews ? { icon: 'check', accent: 'calm' } : { icon: 'paw', accent: 'tint' }),
      label: t('change.side.recent'),
      sentence: reason.goodNews
        ? t('home.status.goodNews', { name })
        : t('change.answer.fewLately'),
      detail: why,
    };
  }
  const { count, calm, sum } = soFar;
  const look = { icon: 'paw', accent: 'tint', label: t(`home.label.${reason.kind}`) } as const;
  if (count === 0) return { ...look, sentence: t('home.status.noneSoFar', { name }), detail: why };
  return {
    ...look,
    sentence: t('home.status.soFar', { name, count, sum, average: formatAverage(soFar.average) }),
    detail: joinSentences(
      count > 1 && calm > 0 && t('home.status.calmSoFar', { count: calm, all: count }),
      why,
    ),
    logs: { title: look.label, selection: soFar.selection },
  };
}

function wordsFor({ kind, change }: News, verdict: ChangeVerdict) {
  if (verdict.kind === 'worsening')
    return `${kind}.${change.stillCalm ? 'stillCalm' : 'worsening'}` as const;
  const gain = (change.earlier.average ?? 0) - (change.recent.average ?? 0);
  return kind === 'longView' && gain >= LONG_WAY ? 'longWay' : (`${kind}.improving` as const);
}

function describeNews(news: News, name: string): StatusText {
  const { kind, category, change } = news;
  const { verdict } = change;
  if (verdict.kind === 'none') return describeSoFar(verdict, change, name);
  const { icon, accent, strength, note } = describeJudgement(verdict, change);
  const span = t(kind === 'change' ? 'change.side.recent' : 'change.longView.title');
  const text = { icon, accent, label: joinFacts(strength, span), detail: note };
  if (verdict.kind === 'steady') return { ...text, sentence: t('home.status.steady', { name }) };
  const words = wordsFor(news, verdict);
  const sentence = category
    ? t(`home.status.${words}With`, { name, triggers: formatTriggers(category) })
    : t(`home.status.${words}`, { name });
  return { ...text, sentence };
}

export function describeStatus(status: Status, name: string, today: Day): StatusText {
  switch (status.kind) {
    case 'bite':
      return {
        icon: 'heart',
        accent: 'moderate',
        label: joinFacts(t('guidance.snapOrBite.title.bite'), formatDay(status.day, today)),
        sentence: t('home.status.bite', { name }),
        detail: t('guidance.snapOrBite.kindWord', { name }),
      };
    case 'recovering':
      return {
        icon: 'timer-sand',
        accent: 'moderate',
        label: t('home.label.now'),
        sentence: t('home.status.recovering', { name }),
        detail: t('home.status.recoveringDetail'),
      };
    case 'rest':
      return {
        icon: 'sleep',
        accent: 'moderate',
        label: describeTook(status, today),
        sentence: t('home.status.rest', { name }),
        detail: t('guidance.rest.advice'),
      };
    case 'hardDay':
      return {
        icon: 'heart',
        accent: 'moderate',
        label: t('home.label.hardDay', { count: status.count }),
        sentence: t('home.status.hardDay', { name }),
        detail: t('home.status.hardDayDetail'),
        logs: { title: t('common.today'), selection: status.selection },
      };
    default:
      return describeNews(status, name);
  }
}
