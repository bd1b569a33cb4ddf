import { MAX_RECOVERY_MINUTES } from '@rdt/core';
import { type ReactNode, useState } from 'react';

import { Chip, ChipGroup, Field } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatRecovery } from '@/lib/i18n/format';

const PRESETS = [0, 5, 10, 20, 30, 60, 120, MAX_RECOVERY_MINUTES];

interface PresetsProps {
  value: number | null;
  onChange: (minutes: number) => void;
  /** Other answers, on the same lines. */
  before?: ReactNode;
  after?: ReactNode;
}

export function RecoveryPresets({ value, onChange, before, after }: PresetsProps) {
  return (
    <ChipGroup label={t('reactions.recovery.presets')}>
      {before}
      {PRESETS.map((minutes) => (
        <Chip
          key={minutes}
          grow
          label={formatRecovery(minutes)}
          selected={minutes === value}
          onPress={() => onChange(minutes)}
        />
      ))}
      {after}
    </ChipGroup>
  );
}

/** Null for nothing, and NaN, which the record's schema refuses, for anything but a whole number. */
function readMinutes(text: string): number | null {
  if (text.trim() === '') return null;
  return Number(/^\s*(\d+)\s*(m|mins?|minutes?)?\s*$/i.exec(text)?.[1]);
}

interface Props {
  value: number | null;
  invalid: boolean;
  hint?: string;
  onChange: (minutes: number | null) => void;
}

export function RecoveryField({ value, invalid, hint, onChange }: Props) {
  const [typed, setTyped] = useState('');
  // The value can also change from outside, when a draft is taken up.
  const text = Object.is(readMinutes(typed), value) ? typed : String(value ?? '');
  function enter(next: string) {
    setTyped(next);
    onChange(readMinutes(next));
  }
  return (
    <Field
      label={t('reactions.recovery.label')}
      placeholder={t('reactions.recovery.placeholder')}
      inputMode="numeric"
      value={text}
      hint={hint}
      error={invalid ? t('reactions.recovery.invalid') : undefined}
      onChangeText={enter}
      shortcuts={
        <RecoveryPresets
          value={value}
          onChange={(minutes) => enter(minutes === value ? '' : String(minutes))}
        />
      }
    />
  );
}
