import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, shadow, space, useColors } from '@/theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: colors.card }, style]}>
      {children}
    </View>
  );
}

export function Hairline({ inset = 0 }: { inset?: number }) {
  const backgroundColor = useColors().hairline;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}

/** A card of rows, with a hairline between them. */
export function RowGroup({ children, style }: Props) {
  const colors = useColors();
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

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, ...shadow.card },
  padded: { padding: space.lg, gap: space.md },
});
