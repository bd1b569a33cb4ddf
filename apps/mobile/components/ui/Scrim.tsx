import { StyleSheet, View } from 'react-native';

import { notePress } from '@/stores/press-store';
import { usePalette } from '@/theme';

/** Dims the screen behind a dialog or sheet. Screen readers and keyboards use its close button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        notePress(event);
        onPress();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
