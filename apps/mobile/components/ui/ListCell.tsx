import { type CellRendererProps, View } from 'react-native';

/**
 * The `CellRendererComponent` of a list that stays mounted behind other screens. A browser measures
 * a hidden row as empty, and the list would lose its place if it were told.
 */
export function ListCell<Item>({ style, onLayout, children }: CellRendererProps<Item>) {
  return (
    <View
      style={style}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}
