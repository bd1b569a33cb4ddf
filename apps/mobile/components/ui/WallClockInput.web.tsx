import { useState } from 'react';

import { radius, size, space, type, usePalette, useScheme } from '@/theme';

import type { WallClockInputProps } from './wall-clock-input';

export function WallClockInput({ mode, label, value, onChange }: WallClockInputProps) {
  const colors = usePalette();
  // The browser reports a half-typed value as empty.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ?? value ?? ''}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => {
        const whole = target.value !== '' && target.validity.valid;
        setHalfTyped(whole ? null : target.value);
        if (whole) onChange(target.value);
      }}
      onBlur={() => setHalfTyped(null)}
      style={{
        flexGrow: 1,
        minWidth: 0,
        minHeight: size.target,
        boxSizing: 'border-box',
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: radius.field,
        fontFamily: type.detail.style.fontFamily,
        fontSize: type.detail.style.fontSize,
        color: colors.text,
        background: colors.fill,
        colorScheme: useScheme(),
      }}
    />
  );
}
