import { type Drilldown, scoreBand } from '@rdt/core';

import { ScoresToConfirm } from '@/components/home/ScoresToConfirm';
import { Card, type Figure, Figures, Stack } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatAverage, formatCategory, formatRecovery, joinFacts } from '@/lib/i18n/format';
import { formatSpan } from '@/lib/i18n/format-insights';

import { PageTitle } from './PageTitle';

function describeScope(
  { figures: { selection, count }, recovery }: Drilldown,
  title: string,
): string {
  if (selection.kind === 'latestRecoveries') return t('insights.drilldown.latest', { count });
  if (selection.kind === 'pattern') {
    return joinFacts(formatSpan(selection), t('insights.drilldown.chosenOnly'));
  }
  const category = selection.category && formatCategory(selection.category);
  return joinFacts(
    category && !title.startsWith(category) && category,
    formatSpan(selection),
    recovery && t('insights.recovery.times', { count }),
    selection.notCalm && t('insights.drilldown.notCalm'),
  );
}

function figuresToShow({ figures: { count, sum, calmTaps }, recovery }: Drilldown): Figure[] {
  if (recovery) {
    return [
      { label: t('insights.drilldown.usually'), value: formatRecovery(recovery.median) },
      {
        label: t('insights.drilldown.averageRecovery'),
        value: formatRecovery(recovery.average ?? recovery.median),
      },
    ];
  }
  const counts = [
    ['reactions', count - calmTaps],
    ['calmMoments', calmTaps],
  ] as const;
  return [
    ...counts
      .filter(([, value]) => value > 0)
      .map(([kind, value]) => ({ label: t(`insights.drilldown.${kind}`), value: String(value) })),
    {
      label: t('insights.drilldown.average'),
      value: formatAverage(sum / count),
      tone: scoreBand(sum / count),
    },
  ];
}

/** Heads the list behind a figure: what it covers, and its totals. */
export function DrilldownHeader({ title, totals }: { title: string; totals?: Drilldown }) {
  return (
    <Stack gap="lg">
      <PageTitle scope={totals && describeScope(totals, title)}>{title}</PageTitle>
      {totals && totals.figures.count > 0 && (
        <Card>
          <Figures figures={figuresToShow(totals)} />
        </Card>
      )}
      {totals && totals.figures.presets > 0 && <ScoresToConfirm />}
    </Stack>
  );
}
