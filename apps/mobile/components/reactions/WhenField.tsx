import { instantOf, MINUTE, type Stamp } from '@rdt/core';

import { Choice, Labelled, StampInput } from '@/components/ui';
import { t } from '@/lib/i18n';
import { phoneStamp } from '@/lib/time/phone-clock';

const MINUTES_AGO = [0, 15, 30, 60];

interface Props {
  value: Stamp;
  /** With a time to count back from, the usual delays are offered as chips. */
  now?: Stamp;
  error?: string;
  onChange: (value: Stamp) => void;
  /** After a chip, which leaves nothing more to set. */
  onDone?: () => void;
}

export const wholeMinute = (at: number): Stamp => phoneStamp(at - (at % MINUTE));

const minutesBefore = (now: Stamp, minutes: number): Stamp =>
  minutes === 0 ? now : wholeMinute(instantOf(now) - minutes * MINUTE);

export function WhenField({ value, now, error, onChange, onDone }: Props) {
  const label = t('reactions.when.label');
  return (
    <Labelled label={label} error={error}>
      {now && (
        <Choice
          grow
          label={label}
          options={MINUTES_AGO}
          value={MINUTES_AGO.find((each) => minutesBefore(now, each) === value) ?? null}
          labelOf={(minutes) =>
            minutes ? t('reactions.when.ago', { minutes }) : t('reactions.when.now')
          }
          onChange={(minutes) => {
            onChange(minutesBefore(now, minutes));
            onDone?.();
          }}
        />
      )}
      <StampInput value={value} onChange={onChange} />
    </Labelled>
  );
}
