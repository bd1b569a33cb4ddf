import type { Figures, News } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Icon, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatTriggers } from '@/lib/i18n/format-insights';
import { size, space } from '@/theme';

import { Sparkline } from './Sparkline';

function Average({ label, figures, past }: { label: string; figures: Figures; past?: boolean }) {
  const open = useOpenDrilldown();
  const average = formatAverage(figures.average);
  return (
    <Tappable
      label={t('home.trend.spoken', { label, average })}
      onPress={() => open(label, figures.selection)}
    >
      <Inline style={styles.figure}>
        <Text variant="figure" tone={past ? 'secondary' : 'text'}>
          {average}
        </Text>
        {past && <Icon name="arrow-right" tone="secondary" size={size.smallIcon} />}
      </Inline>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Tappable>
  );
}

/** The two averages behind a verdict, and the weekly trend. */
export function VerdictPicture({ news, onOpenTrend }: { news: News; onOpenTrend: () => void }) {
  const { kind, category, change, trend } = news;
  const weeks = t('home.trend.weeks', { count: trend.length });
  return (
    <Inline wrap gap="none" style={styles.picture}>
      <Stack gap="hair" style={styles.averages}>
        <Text variant="footnoteStrong">
          {category
            ? t('home.trend.averageWith', { triggers: formatTriggers(category) })
            : t('change.measure.score')}
        </Text>
        <Inline wrap gap="md">
          <Average
            past
            label={t(kind === 'change' ? 'change.side.earlier' : 'change.side.first')}
            figures={change.earlier}
          />
          <Average label={t('change.side.recent')} figures={change.recent} />
        </Inline>
      </Stack>
      <Tappable
        label={t('home.trend.spokenTrend', { weeks })}
        onPress={onOpenTrend}
        style={styles.trend}
      >
        <Sparkline averages={trend.map(({ average }) => average)} />
        <Text variant="caption" tone="secondary" centered>
          {weeks}
        </Text>
      </Tappable>
    </Inline>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'flex-end', columnGap: space.lg, rowGap: space.sm },
  averages: { flexShrink: 1 },
  figure: { justifyContent: 'space-between' },
  trend: { flexGrow: 1, flexBasis: 3 * space.xxl, gap: space.xs },
});
