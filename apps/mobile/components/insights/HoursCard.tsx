import { busiestHour, type HourFigures } from '@rdt/core';
import { useState } from 'react';

import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatReactions, formatHourSlot } from '@/lib/i18n/format-insights';

import { HourChart } from './charts/HourChart';
import { PointPicker } from './charts/PointPicker';
import { AnswerCard } from './page/Answer';

export function HoursCard({ hours }: { hours: HourFigures[] }) {
  const openDrilldown = useOpenDrilldown();
  const [picked, setPicked] = useState<number>();
  const filled = hours.filter(({ count }) => count > 0);
  const busiest = busiestHour(hours);
  const shown = filled.find(({ hour }) => hour === picked) ?? busiest ?? filled[0];
  if (!shown) return null;

  const counts = hours.map(({ count }) => count);
  const selection = {
    counts,
    selected: shown.hour,
    onSelect: (hour: number) => counts[hour] && setPicked(hour),
  };
  const spoken = filled.map(({ hour, count }) =>
    t('insights.hours.value', { hour: formatHourSlot(hour), value: formatReactions(count) }),
  );
  const span = formatHourSlot(shown.hour);
  return (
    <AnswerCard
      question={t('insights.hours.question')}
      answer={
        busiest
          ? t('insights.hours.answer', { hour: formatHourSlot(busiest.hour) })
          : t('insights.hours.spread')
      }
      notes={[t('insights.hours.detail')]}
    >
      <HourChart spoken={`${t('insights.hours.detail')}. ${spoken.join('. ')}.`} {...selection} />
      <PointPicker
        unit="hour"
        summary={t('insights.hours.summary', { hour: span, average: formatAverage(shown.average) })}
        onOpen={() => openDrilldown(span, shown.selection)}
        {...selection}
      />
    </AnswerCard>
  );
}
