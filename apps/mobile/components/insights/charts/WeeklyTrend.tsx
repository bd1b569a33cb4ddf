import type { DatedEvent, Day, Overview, Selection } from '@rdt/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Inline, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatDate, joinFacts } from '@/lib/i18n/format';
import { formatLogs, formatNamed, formatSpan } from '@/lib/i18n/format-insights';
import { type Accent, size } from '@/theme';

import { PointPicker } from './PointPicker';
import { WeekChart } from './WeekChart';

const HEIGHT = { full: 164, brief: 124 };
const NAMED_EVENTS = 4;
/** On a longer trend, a day and month could be of either year. */
const WEEKS_IN_YEAR = 52;

interface Week {
  start: Day;
  count: number;
  calmTaps?: number;
  average: number | null;
  selection: Selection;
}

type FilledWeek = Week & { average: number };

/** Names the chart's flags, from left to right. */
function FlagKey({ events }: { events: DatedEvent[] }) {
  const earlier = events.length - NAMED_EVENTS;
  return (
    <Inline gap="xs">
      <Icon name="flag-triangle" tone="secondary" size={size.smallIcon} />
      <Text variant="footnote" tone="secondary" style={styles.key}>
        {joinFacts(
          earlier > 0 && t('insights.trend.earlierEvents', { count: earlier }),
          ...events.slice(-NAMED_EVENTS).map(({ label }) => label),
        )}
      </Text>
    </Inline>
  );
}

interface Props extends Pick<Overview, 'range' | 'weeksPerPoint'> {
  weeks: Week[];
  events?: DatedEvent[];
  axis: readonly [low: number, high: number];
  format: (average: number) => string;
  accentOf?: (average: number) => Accent;
  /** What the chart shows, for screen readers, who then hear each week and event. */
  spoken: string;
  /** Lower, and with the picker behind a tap on the chart. */
  brief?: boolean;
}

/** A line of weekly averages. It opens on the latest week that has one. */
export function WeeklyTrend({ weeks, range, weeksPerPoint, events = [], ...rest }: Props) {
  const { axis, format, accentOf, spoken, brief } = rest;
  const openDrilldown = useOpenDrilldown();
  const [picked, setPicked] = useState<Day>();
  const filled = weeks.filter((week): week is FilledWeek => week.average !== null);
  const week = filled.find(({ start }) => start === picked) ?? filled[filled.length - 1];
  if (!week) return null;

  const spansYears = weeks.length * weeksPerPoint > WEEKS_IN_YEAR;
  const endOf = (start: Day) => Math.min(start + 7 * weeksPerPoint - 1, range.to);
  const nameOf = ({ start }: Week) =>
    weeksPerPoint > 1
      ? formatSpan({ from: start, to: endOf(start) })
      : t('insights.week', { date: formatDate(start, spansYears ? undefined : 'd MMM') });
  const describe = (each: FilledWeek) => formatNamed(nameOf(each), format(each.average));
  const inWords = [
    ...filled.map(describe),
    ...events.map(({ day, label }) => formatNamed(formatDate(day), label)),
  ];
  const folded = brief && picked === undefined;
  const onSelect = (index: number) => setPicked(weeks[index]?.start);
  return (
    <>
      <WeekChart
        points={weeks.map(({ start, average }) => ({
          label: formatDate(start, spansYears ? 'MMM yyyy' : 'd MMM'),
          value: average,
          accent: average === null ? undefined : accentOf?.(average),
          flagged: events.some(({ day }) => day >= start && day <= endOf(start)),
        }))}
        axis={axis}
        height={HEIGHT[brief ? 'brief' : 'full']}
        spoken={`${spoken} ${inWords.join('. ')}.`}
        selected={folded ? undefined : weeks.indexOf(week)}
        onSelect={onSelect}
      />
      {events.length > 0 && <FlagKey events={events} />}
      {!folded && (
        <PointPicker
          unit="week"
          counts={weeks.map(({ count }) => count)}
          selected={weeks.indexOf(week)}
          onSelect={onSelect}
          summary={describe(week)}
          logs={formatLogs({ calmTaps: 0, ...week })}
          onOpen={() => openDrilldown(nameOf(week), week.selection)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ key: { flex: 1 } });
