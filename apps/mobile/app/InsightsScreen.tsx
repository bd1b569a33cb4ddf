import { type Category, DEFAULT_INSIGHT_RANGE, likelyCategories } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { CategoryLinks } from '@/components/insights/CategoryLinks';
import { CategoryChanges } from '@/components/insights/change/CategoryChanges';
import { ChangeCard } from '@/components/insights/change/ChangeCard';
import { InsightsCards } from '@/components/insights/InsightsCards';
import { RangePage } from '@/components/insights/page/RangePage';
import { TooFew } from '@/components/insights/page/TooFew';
import { RecoverySection } from '@/components/insights/recovery/RecoverySection';
import { MenuButton } from '@/components/shell/BarButtons';
import { Card, Loaded, Screen, Title } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { hasEnoughLogs, isCatchingUp, useInsights } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';

export function InsightsScreen() {
  const navigation = useNavigation();
  const dog = useActiveDog();
  const [weeks, setWeeks] = useState<number>(DEFAULT_INSIGHT_RANGE);
  const query = useInsights(dog.id, weeks);
  const openCategory = (category: Category) => navigation.navigate('Category', { category, weeks });

  return (
    <Screen scrolls={false} leading={<MenuButton />} trailing={<DogSwitcher />}>
      <Loaded query={query}>
        {(insights) => {
          const logged = insights.categories.map(({ category }) => category);
          const links = (
            <CategoryLinks
              categories={likelyCategories(logged, dog.knownTriggers)}
              onOpen={openCategory}
            />
          );
          return (
            <RangePage
              key={dog.id}
              weeks={weeks}
              onWeeks={hasEnoughLogs(insights) ? setWeeks : undefined}
              heading={t('insights.closerLook')}
              above={
                <>
                  <Title>{t('insights.title')}</Title>
                  {hasEnoughLogs(insights) && (
                    <ChangeCard change={insights.change} name={dog.name} />
                  )}
                  <CategoryChanges changes={insights.categoryChanges} onOpen={openCategory} />
                </>
              }
            >
              {insights.state.kind === 'ready' ? (
                <InsightsCards dog={dog} insights={insights} links={links} />
              ) : (
                <>
                  {!isCatchingUp(query) && <TooFew {...insights} onWeeks={setWeeks} />}
                  <Card>{links}</Card>
                  {insights.recovery.usual && <RecoverySection dog={dog} insights={insights} />}
                </>
              )}
            </RangePage>
          );
        }}
      </Loaded>
    </Screen>
  );
}
