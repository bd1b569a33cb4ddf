import type { Day, Selection } from '@rdt/core';
import { useState } from 'react';

import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatDate } from '@/lib/i18n/format';
import { formatWeek } from '@/lib/i18n/format-insights';
import type { Accent } from '@/theme';

import { PointPicker } from './PointPicker';
import { WeekChart } from './WeekChart';

interface Week {
  start: Day;
  count: number;
  average: number | null;
  selection: Selection;
}

type FilledWeek = Week & { average: number };

interface Props {
  weeks: Week[];
  axis: readonly [low: number, high: number];
  format: (average: number) => string;
  accentOf?: (average: number) => Accent;
  /** What the chart shows, for screen readers, who then hear each week. */
  spoken: string;
}

/** A line of weekly averages. It opens on the latest week that has one. */
export function WeeklyTrend({ weeks, axis, format, accentOf, spoken }: Props) {
  const openDrilldown = useOpenDrilldown();
  const [picked, setPicked] = useState<Day>();
  const filled = weeks.filter((week): week is FilledWeek => week.average !== null);
  const week = filled.find(({ start }) => start === picked) ?? filled[filled.length - 1];
  if (!week) return null;

  const describe = ({ start, average }: FilledWeek) =>
    t('insights.weekValue', {
      week: formatWeek(start),
      value: format(average),
    });
  const selection = {
    selected: weeks.indexOf(week),
    onSelect: (index: number) => setPicked(weeks[index]?.start),
  };
  return (
    <>
      <WeekChart
        points={weeks.map(({ start, average }) => ({
          label: formatDate(start, 'd MMM'),
          value: average,
          accent: average === null ? undefined : accentOf?.(average),
        }))}
        axis={axis}
        spoken={`${spoken} ${filled.map(describe).join('. ')}.`}
        {...selection}
      />
      <PointPicker
        unit="week"
        counts={weeks.map(({ count }) => count)}
        summary={describe(week)}
        onOpen={() => openDrilldown(formatWeek(week.start), week.selection)}
        {...selection}
      />
    </>
  );
}
