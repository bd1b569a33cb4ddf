import type { Category, Progress } from '@rdt/core';

import { ScoresToConfirm } from '@/components/home/ScoresToConfirm';
import { Card, Loaded, Section, Text } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useProgress } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';
import { describeChange, describeLongView } from '@/lib/i18n/describe-change';
import { formatCategory, formatDate } from '@/lib/i18n/format';

import { PageTitle } from '../page/PageTitle';
import { ComparisonCard } from './ComparisonCard';

function Comparisons({ progress, category }: { progress: Progress; category?: Category }) {
  const own = progress.categoryChanges.find((change) => change.category === category);
  const change = category ? own : progress.change;
  const longView = category ? own?.longView : progress.longView;
  const recent = t('change.side.recent');
  return (
    <>
      {change && (
        <Section title={t('change.lately')}>
          <ComparisonCard
            words={describeChange(change)}
            comparison={change}
            labels={{ earlier: t('change.side.earlier'), recent }}
          />
        </Section>
      )}
      {change && change.earlier.presets + change.recent.presets > 0 && <ScoresToConfirm />}
      {longView ? (
        <Section title={t('change.longView.title')} footnote={t('change.longView.footnote')}>
          <ComparisonCard
            words={describeLongView(longView)}
            comparison={longView}
            labels={{ earlier: t('change.side.first'), recent }}
          />
        </Section>
      ) : (
        <Section title={t('change.longView.title')}>
          <Card>
            <Text variant="detail" tone="secondary">
              {progress.longViewOn && !category
                ? t('change.longView.comesOn', { date: formatDate(progress.longViewOn, 'd MMMM') })
                : t('change.longView.needsLogs')}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

/** Every measure behind the four-week verdict and the long view, for the dog or one trigger. */
export function ChangeBreakdown({ category }: { category?: Category }) {
  const query = useProgress(useActiveDog().id);
  return (
    <>
      <PageTitle scope={category && formatCategory(category)}>{t('change.question')}</PageTitle>
      <Loaded query={query}>
        {(progress) => <Comparisons progress={progress} category={category} />}
      </Loaded>
    </>
  );
}
