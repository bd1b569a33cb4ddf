import type { MedianRecovery } from '@rdt/core';

import { Card, Section, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import type { InsightsData } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';
import { formatCategory, formatRecovery } from '@/lib/i18n/format';

import { BarList } from '../charts/BarList';
import { NoRecoveries, RecoveryCard } from './RecoveryCard';

type Median = MedianRecovery & { title: string };

function Medians({ title, medians }: { title: string; medians: Median[] }) {
  const openDrilldown = useOpenDrilldown();
  if (medians.length < 2) return null;
  const longest = Math.max(1, ...medians.map(({ median }) => median));
  return (
    <Section title={title}>
      <Card>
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
    </Section>
  );
}

export function RecoveryBreakdown(insights: InsightsData) {
  const { usual, byCategory, byBand } = insights.recovery;
  if (!usual) return <NoRecoveries />;
  return (
    <>
      <RecoveryCard usual={usual} page={insights} />
      <Medians
        title={t('insights.recovery.byCategory')}
        medians={byCategory.map((each) => ({ ...each, title: formatCategory(each.category) }))}
      />
      <Medians
        title={t('insights.recovery.byBand')}
        medians={byBand.map((each) => ({ ...each, title: t(`vocabulary.scoreBand.${each.band}`) }))}
      />
      <Text variant="footnote" tone="secondary">
        {t('insights.recovery.median')}
      </Text>
    </>
  );
}
