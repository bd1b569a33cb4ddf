import { dateOfDay, minutesAfter, readStamp, type Stamp, walkMinutes } from '@rdt/core';
import type { ReactNode } from 'react';

import { Card, Choice, Field, Labelled, StampInput } from '@/components/ui';
import type { Form } from '@/hooks/forms/use-form';
import { useToday } from '@/hooks/time/use-clock';
import type { WalkEntry } from '@/hooks/walks/use-walk-editor';
import { t } from '@/lib/i18n';
import { formatDay, formatWalkLength } from '@/lib/i18n/format';
import { withWallClock } from '@/lib/time/phone-clock';

const USUAL_LENGTHS = [20, 30, 40, 60, 90];

interface Props {
  form: Form<WalkEntry>;
}

interface StartProps extends Props {
  onChange: (startedAt: Stamp) => void;
  shortcuts?: ReactNode;
}

function StartField({ form, onChange, shortcuts }: StartProps) {
  return (
    <Labelled label={t('walks.started')} error={form.errors.startedAt}>
      {shortcuts}
      <StampInput
        dateLabel={t('walks.startDate')}
        timeLabel={t('walks.startTime')}
        value={form.values.startedAt}
        onChange={onChange}
      />
    </Labelled>
  );
}

/** For correcting a walk, where one end is wrong and the other stays. */
export function StartAndEnd({ form }: Props) {
  const { values, errors, set } = form;
  const lasted = t('walks.lasted', { length: formatWalkLength(values) });
  return (
    <Card>
      <StartField form={form} onChange={(startedAt) => set({ startedAt })} />
      <Labelled label={t('walks.ended')} hint={lasted} error={errors.endedAt}>
        <StampInput
          dateLabel={t('walks.endDate')}
          timeLabel={t('walks.endTime')}
          value={values.endedAt ?? values.startedAt}
          onChange={(endedAt) => set({ endedAt })}
        />
      </Labelled>
    </Card>
  );
}

/** For a walk from memory, whose length is known better than its end. */
export function StartAndLength({ form }: Props) {
  const today = useToday();
  const { startedAt } = form.values;
  const minutes = walkMinutes(form.values) ?? 0;
  const setTimes = (start: Stamp, length = minutes) =>
    form.set({ startedAt: start, endedAt: minutesAfter(start, length) });
  const setDay = (day: number) =>
    setTimes(withWallClock(startedAt, dateOfDay(day) + startedAt.slice(10, 16)));
  return (
    <Card>
      <StartField
        form={form}
        onChange={setTimes}
        shortcuts={
          <Choice
            grow
            label={t('walks.day')}
            options={[today, today - 1]}
            value={readStamp(startedAt).day}
            labelOf={(day) => formatDay(day, today)}
            onChange={setDay}
          />
        }
      />
      <Field
        label={t('walks.length')}
        inputMode="numeric"
        maxLength={4}
        placeholder="0"
        value={minutes ? String(minutes) : ''}
        error={form.errors.endedAt}
        onChangeText={(text) => setTimes(startedAt, Number(text.replace(/\D/g, '')))}
        shortcuts={
          <Choice
            grow
            label={t('walks.usualLengths')}
            options={USUAL_LENGTHS}
            value={minutes}
            labelOf={String}
            onChange={(length) => setTimes(startedAt, length)}
          />
        }
      />
    </Card>
  );
}
