import { instantOf, MINUTE, type Stamp } from '@rdt/core';
import { useState } from 'react';

import { Chip, ChipGroup, Labelled, StampInput } from '@/components/ui';
import { t } from '@/lib/i18n';
import { phoneStamp } from '@/lib/time/phone-clock';

const MINUTES_AGO = [0, 15, 30, 60];

interface Props {
  value: Stamp;
  /** The press that opened the sheet. With one, the usual delays are offered as chips. */
  pressedAt?: Stamp;
  error?: string;
  onChange: (value: Stamp) => void;
}

export function WhenField({ value, pressedAt, error, onChange }: Props) {
  const [picking, setPicking] = useState(!pressedAt);
  const label = t('reactions.when.label');
  return (
    <Labelled label={label} error={error}>
      {pressedAt && (
        <ChipGroup label={label}>
          {MINUTES_AGO.map((minutes) => {
            const stamp = minutes ? phoneStamp(instantOf(pressedAt) - minutes * MINUTE) : pressedAt;
            return (
              <Chip
                key={minutes}
                label={minutes ? t('reactions.when.ago', { minutes }) : t('reactions.when.now')}
                selected={!picking && stamp === value}
                onPress={() => {
                  setPicking(false);
                  onChange(stamp);
                }}
              />
            );
          })}
          <Chip
            label={t('reactions.when.other')}
            selected={picking}
            onPress={() => setPicking(true)}
          />
        </ChipGroup>
      )}
      {picking && <StampInput value={value} onChange={onChange} />}
    </Labelled>
  );
}
