import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';

import { size, usePalette } from '@/theme';

import type { SliderProps } from './slider-props';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({ label, valueText, min, max, value, accent, onChange }: SliderProps) {
  const colors = usePalette();
  return (
    // The native slider does not answer VoiceOver's swipes, so this view does.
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
    >
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        value={value}
        onValueChange={onChange}
        onSlidingComplete={onChange}
        minimumTrackTintColor={colors[accent]}
        maximumTrackTintColor={colors.hairline}
        thumbTintColor={colors[accent]}
        style={{ height: size.target }}
      />
    </View>
  );
}
