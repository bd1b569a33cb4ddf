import { type HomeSummary, scoreBand, type WindowFigures } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { PresetNote } from '@/components/reactions/PresetNote';
import { Card, type Figure, Figures, Hairline, Inline, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';

import { DayStrip } from './DayStrip';

type Props = Pick<HomeSummary, 'week' | 'weekBefore' | 'strip' | 'everWalked'>;

export function WeekCard({ week, weekBefore, strip, everWalked }: Props) {
  const figure = (label: string, show: (days: WindowFigures) => string): Figure => ({
    label,
    value: show(week),
    notes: weekBefore ? [t('home.week.was', { value: show(weekBefore) })] : [],
  });
  const reactions = figure(t('home.week.reactions'), ({ count }) => String(count));
  const figures = [
    // A dog that is never walked gets no zero to feel bad about.
    ...(everWalked ? [figure(t('home.week.walks'), ({ walks }) => String(walks))] : []),
    {
      ...reactions,
      notes: [
        ...(reactions.notes ?? []),
        ...(week.calm ? [t('home.week.calm', { count: week.calm })] : []),
      ],
    },
    {
      ...figure(t('home.week.average'), ({ average }) => formatAverage(average)),
      tone: week.average === null ? undefined : scoreBand(week.average),
    },
  ];

  return (
    <Card>
      <Inline wrap style={styles.heading}>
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
      <PresetNote count={week.presets} />
      <Hairline />
      <DayStrip days={strip} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between', rowGap: 0 } });
