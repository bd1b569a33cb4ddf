import type { MedianRecovery, RecoverySummary } from '@rdt/core';

import { Card, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatCategory, formatRecovery } from '@/lib/i18n/format';

import { BarList } from '../charts/BarList';

type Median = MedianRecovery & { title: string };

function Medians({ title, medians }: { title: string; medians: Median[] }) {
  const openDrilldown = useOpenDrilldown();
  // One bar compares nothing.
  if (medians.length < 2) return null;
  const longest = Math.max(1, ...medians.map(({ median }) => median));
  return (
    <Card>
      <Text variant="bodyStrong">{title}</Text>
      <BarList
        bars={medians.map(({ title, count, median, selection }) => ({
          title,
          detail: t('insights.recovery.times', { count }),
          shown: formatRecovery(median),
          length: median / longest,
          accent: 'tint',
          onPress: () => openDrilldown(title, selection),
        }))}
      />
    </Card>
  );
}

export function RecoveryBreakdown({ byCategory, byBand }: Omit<RecoverySummary, 'usual'>) {
  return (
    <>
      <Medians
        title={t('insights.recovery.byCategory')}
        medians={byCategory.map((each) => ({ ...each, title: formatCategory(each.category) }))}
      />
      <Medians
        title={t('insights.recovery.byBand')}
        medians={byBand.map((each) => ({ ...each, title: t(`vocabulary.scoreBand.${each.band}`) }))}
      />
    </>
  );
}
