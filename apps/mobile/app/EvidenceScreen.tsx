import { StyleSheet } from 'react-native';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { EvidenceHeader } from '@/components/insights/EvidenceHeader';
import { EvidenceRow } from '@/components/insights/EvidenceRow';
import { BackButton } from '@/components/shell/BarButtons';
import { EmptyState, List, Loaded, pageContent, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/use-dogs';
import { useEvidence } from '@/hooks/use-evidence';
import { t } from '@/lib/i18n';

import type { ScreenProps } from './routes';

export function EvidenceScreen({ route }: ScreenProps<'Evidence'>) {
  const { title, selection, behaviour } = route.params;
  const dog = useActiveDog();
  const query = useEvidence(dog.id, selection, behaviour);
  return (
    <Screen scrolls={false} leading={<BackButton />} trailing={<DogSwitcher />}>
      <Loaded query={query}>
        {({ figures, reactions }) => (
          <List
            key={dog.id}
            tabIndex={0}
            data={reactions}
            renderItem={({ item, index }) => (
              <EvidenceRow
                reaction={item}
                first={index === 0}
                last={index === reactions.length - 1}
              />
            )}
            ListHeaderComponent={<EvidenceHeader {...{ title, selection, figures }} />}
            ListEmptyComponent={
              query.isFetching ? null : (
                <EmptyState icon="magnify" message={t('insights.evidence.empty')} />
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
