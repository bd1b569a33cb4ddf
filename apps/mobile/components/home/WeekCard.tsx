import { type HomeSummary, scoreBand, type WindowFigures } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { PresetNote } from '@/components/reactions/PresetNote';
import { Card, type Figure, Figures, Hairline, Inline, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatAverage, joinFacts } from '@/lib/i18n/format';
import { space } from '@/theme';

import { DayStrip } from './DayStrip';

type Props = Pick<HomeSummary, 'week' | 'weekBefore' | 'strip' | 'everWalked'>;

export function WeekCard({ week, weekBefore, strip, everWalked }: Props) {
  const figure = (label: string, show: (days: WindowFigures) => string): Figure => ({
    label,
    value: show(week),
    notes:
      weekBefore && show(weekBefore) !== t('common.none')
        ? [t('home.week.was', { value: show(weekBefore) })]
        : [],
  });
  const figures = [
    // A dog that is never walked gets no zero to feel bad about.
    ...(everWalked ? [figure(t('home.week.walks'), ({ walks }) => String(walks))] : []),
    figure(t('home.week.reactions'), ({ count }) => String(count)),
    {
      ...figure(t('home.week.average'), ({ average }) => formatAverage(average)),
      tone: week.average === null ? undefined : scoreBand(week.average),
    },
  ];

  return (
    <Card>
      <Inline wrap gap="none" style={styles.heading}>
        <Text variant="group" tone="secondary" heading={2}>
          {t('home.week.title')}
        </Text>
        {weekBefore && (
          <Text variant="caption" tone="secondary">
            {t('home.week.before')}
          </Text>
        )}
      </Inline>
      <Figures figures={figures} />
      {week.calm + week.presets > 0 && (
        <Stack gap="none" style={styles.notes}>
          {week.calm > 0 && (
            <Text variant="footnoteStrong" tone="calm">
              {joinFacts(
                t('home.week.calm', { count: week.calm, all: week.count }),
                weekBefore && t('home.week.was', { value: weekBefore.calm }),
              )}
            </Text>
          )}
          <PresetNote count={week.presets} />
        </Stack>
      )}
      <Hairline />
      <DayStrip days={strip} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', columnGap: space.sm },
  notes: { alignItems: 'center' },
});
