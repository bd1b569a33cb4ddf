import { ALL_WEEKS, type Overview } from '@rdt/core';

import { Button, Card, EmptyState } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatLogs } from '@/lib/i18n/format-insights';

type Page = Pick<Overview, 'state' | 'total'> & { weeks: number };

function explain({ state, total, weeks }: Page): string {
  if (state.kind !== 'tooFewInRange') return t('insights.tooFew.message');
  const values = { logs: formatLogs(total), weeks };
  if (total.count > 0)
    return t(`insights.tooFew.${weeks === ALL_WEEKS ? 'ever' : 'inRange'}`, values);
  const isNew = weeks === ALL_WEEKS || !state.everLogged;
  return t(`insights.tooFew.${isNew ? 'never' : 'noneInRange'}`, values);
}

/** In place of the charts: why there are none, and what would bring them. */
export function TooFew({ onWeeks, ...page }: Page & { onWeeks: (weeks: number) => void }) {
  const openDrilldown = useOpenDrilldown();
  const { state, total } = page;
  const longer = state.kind === 'tooFewInRange' ? state.longerRange : null;
  return (
    <Card>
      <EmptyState icon="chart-line" message={explain(page)} hint={t('insights.tooFew.hint')}>
        {longer && (
          <Button
            variant="soft"
            label={t(`insights.tooFew.${longer === ALL_WEEKS ? 'wholeLog' : 'longerRange'}`, {
              weeks: longer,
            })}
            onPress={() => onWeeks(longer)}
          />
        )}
        {total.count > 0 && (
          <Button
            variant="plain"
            small
            label={t('insights.picker.see', { logs: formatLogs(total) })}
            onPress={() => openDrilldown(t('insights.trend.all'), total.selection)}
          />
        )}
      </EmptyState>
    </Card>
  );
}
