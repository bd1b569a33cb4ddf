import { StyleSheet } from 'react-native';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { DrilldownHeader } from '@/components/insights/drilldown/DrilldownHeader';
import { DrilldownRow } from '@/components/insights/drilldown/DrilldownRow';
import { BackButton } from '@/components/shell/BarButtons';
import { EmptyState, List, Loaded, pageContent, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';

import type { ScreenProps } from './screens';

export function DrilldownScreen({ route }: ScreenProps<'Drilldown'>) {
  const { title, selection, behaviour } = route.params;
  const dog = useActiveDog();
  const query = useDrilldown(dog.id, selection, behaviour);
  return (
    <Screen scrolls={false} leading={<BackButton />} trailing={<DogSwitcher />}>
      <Loaded query={query}>
        {({ figures, reactions }) => (
          <List
            key={dog.id}
            tabIndex={0}
            data={reactions}
            renderItem={({ item, index }) => (
              <DrilldownRow
                reaction={item}
                first={index === 0}
                last={index === reactions.length - 1}
              />
            )}
            ListHeaderComponent={<DrilldownHeader {...{ title, selection, figures }} />}
            ListEmptyComponent={
              query.isFetching ? null : (
                <EmptyState icon="magnify" message={t('insights.drilldown.empty')} />
              )
            }
            // A read that is catching up with a write must not be cut short.
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            contentContainerStyle={[pageContent, styles.list]}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 } });
