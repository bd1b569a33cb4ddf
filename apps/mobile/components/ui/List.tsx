import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';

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

/** A virtualised list that keeps its place while its screen is behind another. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList CellRendererComponent={Cell} renderScrollComponent={renderScroller} {...props} />
  );
}
