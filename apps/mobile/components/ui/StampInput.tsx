import type { Stamp } from '@rdt/core';
import { useState } from 'react';

import { t } from '@/lib/i18n';
import { withWallClock } from '@/lib/time/phone-clock';

import { Inline } from './Stack';
import { WallClockInput } from './WallClockInput';

interface Props {
  value: Stamp;
  onChange: (value: Stamp) => void;
  dateLabel?: string;
  timeLabel?: string;
}

/** A date and a time, as the clock showed them where the record was logged. */
export function StampInput({ value, onChange, dateLabel, timeLabel }: Props) {
  const date = value.slice(0, 10);
  const time = value.slice(11, 16);
  // Each change starts from the first value, so that setting a time back restores its seconds and offset.
  const [first] = useState(value);
  const set = (wallClock: string) =>
    onChange(first.startsWith(wallClock) ? first : withWallClock(first, wallClock));
  return (
    <Inline wrap>
      <WallClockInput
        mode="date"
        label={dateLabel ?? t('common.date')}
        value={date}
        onChange={(next) => set(`${next}T${time}`)}
      />
      <WallClockInput
        mode="time"
        label={timeLabel ?? t('common.time')}
        value={time}
        onChange={(next) => set(`${date}T${next}`)}
      />
    </Inline>
  );
}
