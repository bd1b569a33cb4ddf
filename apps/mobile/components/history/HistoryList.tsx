import { type ReactElement, useCallback } from 'react';
import { type ListRenderItemInfo, StyleSheet, type ViewToken } from 'react-native';

import { List, Loaded, pageContent } from '@/components/ui';
import { type HistoryRow, useHistory } from '@/hooks/history/use-history';
import type { Search } from '@/lib/db/filter-sql';

import { HistoryItem } from './HistoryItem';

interface Props {
  search: Search;
  header: ReactElement;
  empty: ReactElement;
}

const renderRow = ({ item }: ListRenderItemInfo<HistoryRow>) => (
  <HistoryItem
    entry={item.entry}
    day={item.day}
    opensDay={item.opensDay}
    closesDay={item.closesDay}
  />
);

export function HistoryList({ search, header, empty }: Props) {
  const history = useHistory(search);
  const { isEmpty, setPageInView, loadMore } = history;

  // The list throws if this function is ever another.
  const noteView = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<HistoryRow>[] }) =>
      first && setPageInView(first.item.page),
    [setPageInView],
  );

  return (
    <Loaded query={history}>
      {(rows) => (
        <List
          data={rows}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListEmptyComponent={isEmpty ? empty : null}
          onViewableItemsChanged={noteView}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          initialNumToRender={12}
          windowSize={7}
          contentContainerStyle={[pageContent, styles.content]}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
