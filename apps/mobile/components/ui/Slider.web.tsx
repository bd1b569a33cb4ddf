import { useState } from 'react';

import { radius, space, usePalette } from '@/theme';

import type { SliderProps } from './slider-props';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', margin: 0 } as const;

/** The browser's own slider, unseen, for the arrow keys and screen readers. */
export function Slider({ label, valueText, min, max, value, onChange }: SliderProps) {
  const [focused, setFocused] = useState(false);
  const ring = {
    outline: `${space.hair}px solid ${usePalette().tint}`,
    borderRadius: radius.field,
  };
  return (
    <div style={{ ...FILL, ...(focused && ring) }}>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        min={min}
        max={max}
        value={value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...FILL, opacity: 0, pointerEvents: 'none' }}
      />
    </div>
  );
}
