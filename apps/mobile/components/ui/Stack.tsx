import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, styleEach } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its row or column has left. */
  fill?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'sm', fill, style, ...rest }: Props) {
  return <View style={[gap !== 'none' && gaps[gap], fill && styles.fill, style]} {...rest} />;
}

/** Children side by side. With `wrap`, those that do not fit go on to another line. */
export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Stack style={[styles.inline, wrap && styles.wrap, style]} {...rest} />;
}

const gaps = styleEach(space, (gap) => ({ gap }));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
