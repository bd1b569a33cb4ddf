import { DEFAULT_INSIGHT_RANGE } from '@rdt/core';
import { useState } from 'react';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { AdviceCard } from '@/components/insights/category/AdviceCard';
import { CategoryCards } from '@/components/insights/category/CategoryCards';
import { CategoryVerdict } from '@/components/insights/change/CategoryVerdict';
import { PageTitle } from '@/components/insights/page/PageTitle';
import { RangePage } from '@/components/insights/page/RangePage';
import { TooFew } from '@/components/insights/page/TooFew';
import { BackButton } from '@/components/shell/BarButtons';
import { Loaded, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { hasEnoughLogs, isCatchingUp, useCategoryInsights } from '@/hooks/insights/use-insights';
import { formatCategory } from '@/lib/i18n/format';

import type { ScreenProps } from './screens';

export function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const { category } = route.params;
  const dog = useActiveDog();
  const [weeks, setWeeks] = useState(route.params.weeks ?? DEFAULT_INSIGHT_RANGE);
  const query = useCategoryInsights(dog.id, category, weeks);
  return (
    <Screen scrolls={false} leading={<BackButton />} trailing={<DogSwitcher />}>
      <Loaded query={query}>
        {(page) => (
          <RangePage
            key={dog.id}
            weeks={weeks}
            onWeeks={hasEnoughLogs(page) ? setWeeks : undefined}
            above={
              <>
                <PageTitle>{formatCategory(category)}</PageTitle>
                {hasEnoughLogs(page) && <CategoryVerdict change={page.change} name={dog.name} />}
              </>
            }
          >
            {page.state.kind === 'ready' ? (
              <CategoryCards page={page} name={dog.name} />
            ) : (
              <>
                <AdviceCard category={category} />
                {!isCatchingUp(query) && <TooFew {...page} onWeeks={setWeeks} />}
              </>
            )}
          </RangePage>
        )}
      </Loaded>
    </Screen>
  );
}
