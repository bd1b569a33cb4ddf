import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { forgetPress, usePressStore } from '@/stores/press-store';
import { size } from '@/theme';

const DOUBLE_TAP_MS = 300;

/**
 * Swallows the second half of a double tap, which would undo the first or press whatever the first
 * brought under the thumb. It covers only that spot, so a quick tap elsewhere is not held up.
 */
export function TapShield() {
  const spot = usePressStore((state) => state.spot);
  useEffect(() => {
    if (!spot) return;
    const lowering = setTimeout(forgetPress, DOUBLE_TAP_MS);
    return () => clearTimeout(lowering);
  }, [spot]);

  if (!spot) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: spot.x, top: spot.y }]}
    />
  );
}

const SIDE = size.button;

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SIDE, height: SIDE, margin: -SIDE / 2 },
});
