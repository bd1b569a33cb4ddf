import type { Accent } from '@/theme';

export interface SliderProps {
  label: string;
  valueText: string;
  min: number;
  max: number;
  value: number;
  accent: Accent;
  /** Also called when the thumb is let go where it was. */
  onChange: (value: number) => void;
}
