import { scoreBand, type TrendWeek } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { Inline, Stack, Tappable, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatAverage, formatDate } from '@/lib/i18n/format';
import { markOf, radius, space, usePalette } from '@/theme';

function Week({ week, ago }: { week: TrendWeek; ago: number }) {
  const colors = usePalette();
  const open = useOpenDrilldown();
  const { start, average, selection } = week;
  const name = ago > 1 ? null : t(ago === 0 ? 'home.trend.thisWeek' : 'home.trend.lastWeek');
  const date = formatDate(start, 'd MMM');
  const title = name ?? t('home.trend.weekOf', { date });
  return (
    <Tappable
      label={
        average === null
          ? t('home.week.day.noLog', { day: title })
          : t('home.trend.spoken', { label: title, average: formatAverage(average) })
      }
      onPress={() => open(title, selection)}
      style={[styles.week, useLargeText() && styles.half]}
    >
      <Text variant="heading" tone={average === null ? 'secondary' : 'text'}>
        {formatAverage(average)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        {average !== null && (
          <View
            style={[
              styles.bar,
              { width: `${average * 10}%`, backgroundColor: colors[markOf(scoreBand(average))] },
            ]}
          />
        )}
      </View>
      <Text variant="caption" tone="secondary">
        {name ?? date}
      </Text>
    </Tappable>
  );
}

/** Week beside week, with no verdict. The last is this week. */
export function WeekByWeek({ weeks }: { weeks: TrendWeek[] }) {
  return (
    <Stack gap="hair">
      <Text variant="footnoteStrong">{t('home.trend.weekByWeek')}</Text>
      <Inline wrap={useLargeText()} style={styles.weeks}>
        {weeks.map((week, index) => (
          <Week key={week.start} week={week} ago={weeks.length - 1 - index} />
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  weeks: { alignItems: 'flex-start' },
  week: { flexGrow: 1, flexBasis: 0, gap: space.hair },
  half: { flexBasis: '40%' },
  track: { borderRadius: radius.round, height: space.snug },
  bar: { borderRadius: radius.round, flex: 1 },
});
