export interface WallClockInputProps {
  mode: 'date' | 'time';
  /** The name for screen readers. */
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, in no time zone. */
  value: string | null;
  onChange: (value: string) => void;
}
