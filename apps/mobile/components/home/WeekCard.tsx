import { type HomeSummary, SCORE_BANDS, scoreBand, type WeekFigures } from '@rdt/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AfterFirstFrame,
  Card,
  Dot,
  type Figure,
  Figures,
  Hairline,
  Inline,
  Stack,
  Tappable,
  Text,
} from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage, joinFacts } from '@/lib/i18n/format';
import { formatCount, formatLogs } from '@/lib/i18n/format-insights';
import { space } from '@/theme';

import { DayStrip } from './DayStrip';
import { WeekWalks } from './WeekWalks';

/** A zero is grey, and opens nothing. */
const counted = (label: string, count: number, onPress: () => void): Figure =>
  count === 0 ? { label, value: '0', tone: 'secondary' } : { label, value: String(count), onPress };

function WeekBefore({ week }: { week: WeekFigures }) {
  const open = useOpenDrilldown();
  const title = t('home.week.before');
  return (
    <Tappable onPress={() => open(title, week.selection)} style={styles.before}>
      <Text variant="footnote" tone="secondary">
        {t('home.week.beforeLine', {
          title,
          logs: formatLogs(week),
          average: formatAverage(week.average),
        })}
      </Text>
    </Tappable>
  );
}

export function WeekCard({
  week,
  weekBefore,
  strip,
}: Pick<HomeSummary, 'week' | 'weekBefore' | 'strip'>) {
  const openDrilldown = useOpenDrilldown();
  const [listingWalks, setListingWalks] = useState(false);
  const { walks, reactions, calmTaps, average, selection } = week;
  const title = t('home.week.title');
  const opener = (part: Partial<typeof selection>, name?: string) => () =>
    openDrilldown(joinFacts(title, name), { ...selection, ...part });

  const parts = SCORE_BANDS.map((band) => ({
    band,
    count: strip.reduce((sum, { logs }) => sum + logs[band], 0),
  })).filter((part) => part.count > 0);

  return (
    <Card style={styles.card}>
      <Inline wrap gap="none" style={styles.heading}>
        <Text variant="bodyStrong" heading={2}>
          {title}
        </Text>
        {calmTaps > 0 && (
          <Tappable onPress={opener({ calmTap: true })} style={styles.moments}>
            <Text variant="footnoteStrong" tone="calm">
              {formatCount({ count: calmTaps, calmTaps })}
            </Text>
          </Tappable>
        )}
      </Inline>
      <Figures
        figures={[
          counted(t('home.week.walks'), walks, () => setListingWalks(true)),
          counted(t('home.week.reactions'), reactions, opener({ calmTap: false })),
          {
            label: t('change.measure.score'),
            value: formatAverage(average),
            ...(average === null
              ? { tone: 'secondary' }
              : { mark: scoreBand(average), onPress: opener({}) }),
          },
        ]}
      />
      <AfterFirstFrame>
        <Stack gap="none">
          <DayStrip days={strip} />
          <Inline wrap gap="none" style={styles.legend}>
            {parts.map(({ band, count }) => (
              <Tappable
                key={band}
                onPress={opener({ band }, t(`vocabulary.scoreBand.${band}`))}
                style={styles.part}
              >
                <Dot accent={band} />
                <Text variant="footnote">{t(`home.week.band.${band}`, { count })}</Text>
              </Tappable>
            ))}
          </Inline>
          {weekBefore && (
            <>
              <Hairline />
              <WeekBefore week={weekBefore} />
            </>
          )}
        </Stack>
      </AfterFirstFrame>
      {listingWalks && <WeekWalks from={selection.from} onClose={() => setListingWalks(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  heading: { justifyContent: 'space-between', columnGap: space.sm },
  moments: { justifyContent: 'center', marginVertical: -space.roomy },
  legend: { justifyContent: 'center', columnGap: space.lg, minHeight: space.sm },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  before: { justifyContent: 'center', paddingVertical: space.xs },
});
