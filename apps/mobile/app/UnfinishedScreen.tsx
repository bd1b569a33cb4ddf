import { StyleSheet } from 'react-native';

import { UnfinishedRow } from '@/components/home/UnfinishedRow';
import { BackButton } from '@/components/shell/BarButtons';
import {
  EmptyState,
  List,
  Loaded,
  pageContent,
  RowSlice,
  Screen,
  Stack,
  Text,
  Title,
} from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useUnfinished } from '@/hooks/home/use-unfinished';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

export function UnfinishedScreen() {
  const { query, readMore } = useUnfinished(useActiveDog().id);
  return (
    <Screen scrolls={false} leading={<BackButton />}>
      <Loaded query={query}>
        {(reactions) => (
          <List
            tabIndex={0}
            data={reactions}
            renderItem={({ item, index }) => (
              <RowSlice first={index === 0} last={index === reactions.length - 1}>
                <UnfinishedRow reaction={item} />
              </RowSlice>
            )}
            ListHeaderComponent={
              <Stack gap="xs" style={styles.header}>
                <Title>{t('home.toConfirm.title')}</Title>
                {reactions.length > 0 && (
                  <Text variant="detail" tone="secondary">
                    {t('home.toConfirm.hint')}
                  </Text>
                )}
              </Stack>
            }
            ListEmptyComponent={<EmptyState icon="check" message={t('home.toConfirm.none')} />}
            onEndReached={readMore}
            contentContainerStyle={[pageContent, styles.list]}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.lg }, list: { gap: 0 } });
