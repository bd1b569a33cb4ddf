import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, shadow, space, usePalette } from '@/theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props) {
  const colors = usePalette();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: colors.card }, style]}>
      {children}
    </View>
  );
}

export function Hairline({ inset = 0 }: { inset?: number }) {
  const backgroundColor = usePalette().hairline;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}

/** A card of rows, with a hairline between them. */
export function RowGroup({ children, style }: Props) {
  const colors = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Hairline inset={space.lg} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list that looks like a single `RowGroup`. */
export function RowSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}) {
  return (
    <View
      style={[{ backgroundColor: usePalette().card }, first && styles.top, last && styles.bottom]}
    >
      {!first && <Hairline inset={space.lg} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, ...shadow.card },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  padded: { padding: space.lg, gap: space.md },
});
