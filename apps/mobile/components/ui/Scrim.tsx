import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

/** Dims the screen behind a dialog or sheet. Screen readers and keyboards use its close button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
