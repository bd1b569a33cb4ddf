import { busiestHour, type Overview } from '@rdt/core';
import { useState } from 'react';

import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatHourSlot, formatLogs, formatNamed } from '@/lib/i18n/format-insights';

import { HourChart } from './charts/HourChart';
import { PointPicker } from './charts/PointPicker';
import { AnswerCard } from './page/Answer';

interface Props extends Pick<Overview, 'hours' | 'total'> {
  /** Keeps the picker behind a tap. */
  brief?: boolean;
}

export function HoursCard({ hours, total, brief }: Props) {
  const openDrilldown = useOpenDrilldown();
  const [picked, setPicked] = useState<number>();
  const filled = hours.filter(({ count }) => count > 0);
  const busiest = busiestHour(hours);
  const shown = filled.find(({ hour }) => hour === picked) ?? busiest ?? filled[0];
  if (!shown) return null;

  const counts = hours.map(({ count }) => count);
  const folded = brief && picked === undefined;
  const selection = {
    counts,
    selected: shown.hour,
    onSelect: (hour: number) => counts[hour] && setPicked(hour),
  };
  const caption = t(`insights.hours.${total.calmTaps > 0 ? 'logs' : 'reactions'}`);
  const spoken = filled.map((each) => formatNamed(formatHourSlot(each.hour), formatLogs(each)));
  const slot = formatHourSlot(shown.hour);
  return (
    <AnswerCard
      question={t('insights.hours.question')}
      answer={
        busiest
          ? t('insights.hours.answer', { hour: formatHourSlot(busiest.hour) })
          : t('insights.hours.spread')
      }
      notes={[caption]}
      pressIcon={folded ? 'chevron-down' : 'chevron-up'}
      onPress={brief ? () => setPicked(folded ? shown.hour : undefined) : undefined}
    >
      <HourChart spoken={`${caption}. ${spoken.join('. ')}.`} {...selection} />
      {!folded && (
        <PointPicker
          unit="hour"
          summary={t('insights.hours.summary', {
            hour: slot,
            average: formatAverage(shown.average),
          })}
          logs={formatLogs(shown)}
          onOpen={() => openDrilldown(slot, shown.selection)}
          {...selection}
        />
      )}
    </AnswerCard>
  );
}
