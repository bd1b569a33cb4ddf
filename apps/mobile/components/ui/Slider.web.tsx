import { size, usePalette, useScheme } from '@/theme';

import type { SliderProps } from './slider-props';

export function Slider({ label, valueText, min, max, value, accent, onChange }: SliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={min}
      max={max}
      value={value}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      onClick={({ currentTarget }) => onChange(currentTarget.valueAsNumber)}
      style={{
        height: size.target,
        margin: 0,
        accentColor: usePalette()[accent],
        colorScheme: useScheme(),
      }}
    />
  );
}
