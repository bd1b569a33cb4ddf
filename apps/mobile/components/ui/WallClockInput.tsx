import { dayOfDate } from '@rdt/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { t } from '@/lib/i18n';
import { formatDate, formatWallTime, joinFacts, uses24HourClock } from '@/lib/i18n/format';
import { phoneDate } from '@/lib/time/phone-clock';

import { Button } from './Button';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import type { WallClockInputProps } from './wall-clock-input';

/** The phone's own picker. It is told that the zone is UTC, so it shifts nothing. */
export function WallClockInput({ mode, label, value, onChange }: WallClockInputProps) {
  const [picking, setPicking] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const wallClock = isDate ? `${value ?? phoneDate()}T12:00` : `2000-01-01T${value ?? '12:00'}`;
  const shown = isDate ? formatDate(dayOfDate(wallClock.slice(0, 10))) : formatWallTime(wallClock);
  const text = value === null ? t('common.notSet') : shown;

  const close = () => setPicking(null);
  function choose(date: Date) {
    close();
    onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  }

  return (
    <>
      <Chip
        label={text}
        spokenLabel={joinFacts(label, text)}
        icon={isDate ? 'calendar' : 'clock-outline'}
        onPress={() => setPicking(new Date(`${wallClock}:00Z`))}
        grow
      />
      {picking && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={picking}
          timeZoneName="UTC"
          is24Hour={uses24HourClock}
          onValueChange={(_, date) => choose(date)}
          onDismiss={close}
        />
      )}
      {picking && Platform.OS === 'ios' && (
        <Dialog title={label} onClose={close}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={picking}
            timeZoneName="UTC"
            onValueChange={(_, date) => setPicking(date)}
            style={styles.wheel}
          />
          <Button label={t('common.done')} onPress={() => choose(picking)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
