import type { CalmDistance } from '@rdt/core';

import { Row, RowGroup, Section } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatCategory, formatDistanceBand, joinFacts } from '@/lib/i18n/format';
import { formatCalmFrom } from '@/lib/i18n/format-insights';
import { categoryIcons } from '@/theme';

export function CalmDistances({ bands, name }: { bands: CalmDistance[]; name: string }) {
  const openDrilldown = useOpenDrilldown();
  if (bands.length === 0) return null;
  return (
    <Section
      title={t('insights.distance.question')}
      footnote={t('insights.distance.caution', { name })}
    >
      <RowGroup>
        {bands.map(({ category, calm, count, selection, ...band }) => {
          const distance = formatDistanceBand(band.distance);
          return (
            <Row
              key={category}
              icon={categoryIcons[category]}
              accent="calm"
              title={formatCalmFrom(band.distance)}
              detail={joinFacts(
                formatCategory(category),
                t('insights.distance.calmOf', { calm, count }),
                band.presets > 0 && t('insights.presets', { count: band.presets }),
              )}
              onPress={() => openDrilldown(distance, selection)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
