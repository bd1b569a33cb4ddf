import { ALL_WEEKS } from '@rdt/core';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { ChangeBreakdown } from '@/components/insights/change/ChangeBreakdown';
import { EventCards } from '@/components/insights/events/EventCards';
import { PageTitle } from '@/components/insights/page/PageTitle';
import { PatternCards, PatternRows } from '@/components/insights/patterns/Patterns';
import { PracticeCard } from '@/components/insights/practice/Practice';
import { RecoveryBreakdown } from '@/components/insights/recovery/RecoveryBreakdown';
import { BackButton } from '@/components/shell/BarButtons';
import { EmptyState, Loaded, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { type InsightsData, useInsights } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';

import type { ScreenProps } from './screens';

const RANGE_TOPICS = {
  patterns: (insights: InsightsData) =>
    insights.patterns.length > 0 ? <PatternCards {...insights} /> : <PatternRows {...insights} />,
  practice: ({ practice }: InsightsData) =>
    practice ? (
      <PracticeCard practice={practice} />
    ) : (
      <EmptyState icon="target" message={t('insights.practice.none')} />
    ),
  recovery: (insights: InsightsData) => <RecoveryBreakdown {...insights} />,
};

function RangeBreakdown({ topic, weeks }: { topic: keyof typeof RANGE_TOPICS; weeks?: number }) {
  const query = useInsights(useActiveDog().id, weeks ?? null);
  return (
    <Loaded query={query}>
      {(insights) => (
        <>
          <PageTitle
            scope={t(`insights.${insights.weeks === ALL_WEEKS ? 'wholeLog' : 'lastWeeks'}`, {
              weeks: insights.weeks,
            })}
          >
            {t(`insights.${topic}.question`)}
          </PageTitle>
          {RANGE_TOPICS[topic](insights)}
        </>
      )}
    </Loaded>
  );
}

/** The figures behind one of Insights' answers. */
export function InsightsBreakdownScreen({ route }: ScreenProps<'Breakdown'>) {
  const { topic, weeks, category, eventId } = route.params;
  return (
    <Screen leading={<BackButton />} trailing={<DogSwitcher />}>
      {topic === 'change' && <ChangeBreakdown category={category} />}
      {topic === 'events' && <EventCards eventId={eventId} />}
      {topic !== 'change' && topic !== 'events' && <RangeBreakdown topic={topic} weeks={weeks} />}
    </Screen>
  );
}
