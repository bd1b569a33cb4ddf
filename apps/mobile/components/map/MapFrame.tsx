import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Size } from '@/lib/map/camera';
import { radius, usePalette } from '@/theme';

interface Props extends Omit<ViewProps, 'children'> {
  children: (view: Size) => ReactNode;
}

/** A map's place on the page. The map is drawn once its size is known. */
export function MapFrame({ style, children, ...props }: Props) {
  const backgroundColor = usePalette().fill;
  const [view, setView] = useState<Size | null>(null);
  return (
    <View
      {...props}
      style={[{ backgroundColor }, style]}
      // A hidden screen measures nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setView(layout)}
    >
      {view && children(view)}
    </View>
  );
}

export const { mapCard } = StyleSheet.create({
  mapCard: { borderRadius: radius.card, overflow: 'hidden' },
});
