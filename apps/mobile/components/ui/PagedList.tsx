import { memo, type ReactElement, useCallback } from 'react';
import {
  type CellRendererProps,
  FlatList,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewToken,
} from 'react-native';

import type { Pages } from '@/hooks/data/use-pages';
import { space } from '@/theme';

import { RowSlice } from './Card';
import { Loaded } from './Loaded';
import { pageContent } from './Screen';
import { Section } from './Section';

interface Props<Entry> {
  pages: Pages<Entry>;
  keyOf: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  /** Neighbours in one section share a captioned card. Without this, all share one plain card. */
  sections?: { of: (entry: Entry) => number; title: (section: number) => string };
  header: ReactElement;
  empty: ReactElement;
}

interface Line<Entry> {
  entry: Entry;
  page: number;
  section: number;
}

// A browser measures whatever is hidden as empty and scrolled to the top. The list is not told.

function Cell<Item>({ style, onLayout, children }: CellRendererProps<Item>) {
  return (
    <View
      style={style}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

const renderScroller = ({ onScroll, ...props }: ScrollViewProps) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll?.(event)}
  />
);

interface SliceProps<Entry> extends Pick<Props<Entry>, 'renderEntry'> {
  entry: Entry;
  first: boolean;
  last: boolean;
  title?: string;
}

/** One row of a card, so that a long card is virtualised too. */
function CardSlice<Entry>({ entry, renderEntry, first, last, title }: SliceProps<Entry>) {
  const slice = (
    <RowSlice first={first} last={last}>
      {renderEntry(entry)}
    </RowSlice>
  );
  if (!first) return slice;
  return (
    <View style={styles.card}>{title ? <Section title={title}>{slice}</Section> : slice}</View>
  );
}

const Slice = memo(CardSlice) as typeof CardSlice;

/** A page of rows that reads on as it scrolls, and keeps its place behind another screen. */
export function PagedList<Entry>({ pages, keyOf, renderEntry, sections, ...parts }: Props<Entry>) {
  const { isEmpty, setPageInView, loadMore } = pages;
  const lines = pages.data.flatMap((entries, page) =>
    entries.map((entry): Line<Entry> => ({ entry, page, section: sections?.of(entry) ?? 0 })),
  );

  // The list throws if this function is ever another.
  const noteView = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<Line<Entry>>[] }) =>
      first && setPageInView(first.item.page),
    [setPageInView],
  );

  function renderLine({ item: { entry, section }, index }: { item: Line<Entry>; index: number }) {
    const first = lines[index - 1]?.section !== section;
    return (
      <Slice
        entry={entry}
        renderEntry={renderEntry}
        first={first}
        last={lines[index + 1]?.section !== section}
        title={first ? sections?.title(section) : undefined}
      />
    );
  }

  return (
    <Loaded query={pages}>
      {() => (
        <FlatList
          tabIndex={0}
          data={lines}
          // With the page in it, because one far away may still hold a record that has moved.
          keyExtractor={({ entry, page }) => `${page} ${keyOf(entry)}`}
          renderItem={renderLine}
          CellRendererComponent={Cell}
          renderScrollComponent={renderScroller}
          ListHeaderComponent={parts.header}
          ListEmptyComponent={isEmpty ? parts.empty : null}
          onViewableItemsChanged={noteView}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          initialNumToRender={12}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[pageContent, styles.content]}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  card: { paddingTop: space.lg },
});
