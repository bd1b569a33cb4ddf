import { StyleSheet, View } from 'react-native';

import { type Accent, markOf, radius, space, usePalette } from '@/theme';

/** The colour of the number or word beside it. */
export function Dot({ accent }: { accent: Accent }) {
  return <View style={[styles.dot, { backgroundColor: usePalette()[markOf(accent)] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: space.roomy, height: space.roomy, borderRadius: radius.round },
});
