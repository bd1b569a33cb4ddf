import type { Overview } from '@rdt/core';

import { Button, Card, EmptyState } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';

interface Props extends Pick<Overview, 'state' | 'total'> {
  weeks: number;
  onWeeks: (weeks: number) => void;
}

/** In place of the charts: why there are none, and what would bring them. */
export function TooFew({ state, total: { count, selection }, weeks, onWeeks }: Props) {
  const openDrilldown = useOpenDrilldown();
  const longer = state.kind === 'tooFewInRange' ? state.longerRange : null;
  const words =
    state.kind === 'tooFew'
      ? { message: t('insights.tooFew.message'), hint: t('insights.tooFew.hint') }
      : {
          message: t(`insights.tooFew.${count ? 'inRange' : 'noneInRange'}`, { count, weeks }),
          hint: t('insights.tooFew.inRangeHint'),
        };
  return (
    <Card>
      <EmptyState icon="chart-line" {...words}>
        {longer && (
          <Button
            variant="soft"
            label={t('insights.tooFew.longerRange', { weeks: longer })}
            onPress={() => onWeeks(longer)}
          />
        )}
        {count > 0 && (
          <Button
            variant="plain"
            small
            label={t('insights.picker.see', { count })}
            onPress={() => openDrilldown(t('insights.trend.all'), selection)}
          />
        )}
      </EmptyState>
    </Card>
  );
}
