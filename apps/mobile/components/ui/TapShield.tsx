import { StyleSheet, View } from 'react-native';

import { useTapShieldStore } from '@/stores/tap-shield-store';

export function TapShield() {
  const raised = useTapShieldStore((state) => state.raised);
  if (!raised) return null;
  return <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
