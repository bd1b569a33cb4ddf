import { DEFAULT_INSIGHT_RANGE } from '@rdt/core';
import { useState } from 'react';

import { VerdictCard } from '@/components/insights/change/VerdictCard';
import { PageTitle } from '@/components/insights/page/PageTitle';
import { CategoryCards } from '@/components/insights/triggers/TriggerCards';
import { TriggerScreen } from '@/components/insights/triggers/TriggerScreen';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useCategoryInsights } from '@/hooks/insights/use-insights';
import { formatCategory } from '@/lib/i18n/format';

import type { ScreenProps } from './screens';

export function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const { category } = route.params;
  const [weeks, setWeeks] = useState(route.params.weeks ?? DEFAULT_INSIGHT_RANGE);
  const query = useCategoryInsights(useActiveDog().id, category, weeks);
  return (
    <TriggerScreen
      {...{ query, weeks }}
      onWeeks={setWeeks}
      heading={({ change }) => (
        <>
          <PageTitle>{formatCategory(category)}</PageTitle>
          {change.earlier.count + change.recent.count > 0 && (
            <VerdictCard change={change} longView={change.longView} />
          )}
        </>
      )}
    >
      {(page) => <CategoryCards page={page} />}
    </TriggerScreen>
  );
}
