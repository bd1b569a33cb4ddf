import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { markNoticeSeen } from './notice-store';

interface Spot {
  x: number;
  y: number;
}

/** Where the owner pressed a moment ago. `TapShield` covers that spot. */
export const usePressStore = create<{ spot: Spot | null }>(() => ({ spot: null }));

/** Every control reports its press here before it acts. A key or a screen reader gives no spot. */
export function notePress(event?: GestureResponderEvent): void {
  markNoticeSeen();
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) usePressStore.setState({ spot: { x, y } });
}

export const forgetPress = () => usePressStore.setState({ spot: null });
