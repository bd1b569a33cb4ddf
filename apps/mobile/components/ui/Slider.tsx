import NativeSlider from '@react-native-community/slider';

import { size, useColors } from '@/theme';

import type { SliderProps } from './slider-props';

export function Slider({ label, valueText, min, max, value, accent, onChange }: SliderProps) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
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
  );
}
