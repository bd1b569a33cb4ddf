import { SCORE_BANDS, type StripDay } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Tappable, Text } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatDate, formatDay } from '@/lib/i18n/format';
import { markOf, size, space, usePalette } from '@/theme';

/** Up to this many logs a day are a block each. A busier week has one bar for each band. */
const MOST_BLOCKS = 8;
const BLOCK = 8;

const bandsOf = ({ logs }: StripDay) => SCORE_BANDS.filter((band) => logs[band] > 0);
const totalOf = ({ logs }: StripDay) => logs.calm + logs.moderate + logs.high;

function spokenLabel(day: StripDay, name: string): string {
  const logs = bandsOf(day).map((band) => t(`home.week.band.${band}`, { count: day.logs[band] }));
  if (logs.length > 0) return t('home.week.day.logs', { day: name, logs: logs.join(', ') });
  return t(day.walked ? 'home.week.day.quietWalk' : 'home.week.day.noLog', { day: name });
}

function Pile({ day, most }: { day: StripDay; most: number }) {
  const colors = usePalette();
  if (totalOf(day) === 0) {
    if (day.walked) return <Icon name="walk" tone="calm" size={size.icon} />;
    return (
      <View style={[styles.block, { height: space.hair, backgroundColor: colors.hairline }]} />
    );
  }
  return bandsOf(day).flatMap((band) => {
    const count = day.logs[band];
    const heights: number[] =
      most > MOST_BLOCKS ? [(count / most) * MOST_BLOCKS * BLOCK] : Array(count).fill(BLOCK);
    return heights.map((height, index) => (
      <View
        key={`${band} ${index}`}
        style={[styles.block, { height, backgroundColor: colors[markOf(band)] }]}
      />
    ));
  });
}

/** Each day's logs piled up in their colours, the calm ones at the foot. */
export function DayStrip({ days }: { days: StripDay[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const most = Math.max(...days.map(totalOf));
  return (
    <Inline gap="none" style={styles.strip}>
      {days.map((day) => (
        <Tappable
          key={day.day}
          label={spokenLabel(day, formatDay(day.day, today))}
          onPress={() => navigation.navigate('History', { day: day.day })}
          style={styles.day}
        >
          <View style={styles.pile}>
            <Pile day={day} most={most} />
          </View>
          <Text variant="caption" tone={day.day === today ? 'tint' : 'secondary'}>
            {formatDate(day.day, largeText ? 'EEEEE' : 'EEE')}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'stretch', marginHorizontal: -space.sm },
  day: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  pile: { flexDirection: 'column-reverse', alignItems: 'center', gap: space.hair },
  block: { width: space.xl, borderRadius: space.xs },
});
