import { StyleSheet, View } from 'react-native';

import type { SliderProps } from './slider-props';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes its parent a slider for screen readers. It draws nothing: the parent does. */
export function Slider({ label, valueText, min, max, value, onChange }: SliderProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(
          nativeEvent.actionName === 'increment'
            ? Math.min(max, value + 1)
            : Math.max(min, value - 1),
        )
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
