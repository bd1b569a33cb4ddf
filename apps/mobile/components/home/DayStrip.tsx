import type { StripDay } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, ScoreBadge, Stack, Tappable, Text } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatDate, formatDay } from '@/lib/i18n/format';
import { radius, size, space, usePalette } from '@/theme';

function Mark({ day }: { day: StripDay }) {
  const colors = usePalette();
  if (day.kind === 'reactions') return <ScoreBadge score={day.highestScore} />;
  const walked = day.kind === 'quietWalk';
  return (
    <View style={[styles.mark, walked && { backgroundColor: colors.calmGround }]}>
      <Icon
        name={walked ? 'walk' : 'circle-small'}
        tone={walked ? 'calm' : 'secondary'}
        size={size.smallIcon}
      />
    </View>
  );
}

export function DayStrip({ days }: { days: StripDay[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  return (
    <Stack>
      <Inline gap={largeText ? 'sm' : 'none'} wrap={largeText} style={styles.strip}>
        {days.map((day) => (
          <Tappable
            key={day.day}
            label={t(`home.week.day.${day.kind}`, {
              day: formatDay(day.day, today),
              score: day.kind === 'reactions' ? day.highestScore : '',
            })}
            onPress={() => navigation.navigate('History', { day: day.day })}
            style={[styles.day, !largeText && styles.share]}
          >
            <Text variant="caption" tone={day.day === today ? 'tint' : 'secondary'}>
              {formatDate(day.day, 'EEE')}
            </Text>
            <Mark day={day} />
          </Tappable>
        ))}
      </Inline>
      <Inline wrap gap="none" style={styles.legend}>
        <Text variant="caption" tone="secondary">
          {t('home.week.legend')}
        </Text>
        {days.some(({ kind }) => kind === 'quietWalk') && (
          <Inline gap="none">
            <Icon name="walk" tone="calm" size={14} />
            <Text variant="caption" tone="secondary">
              {t('home.week.legendWalk')}
            </Text>
          </Inline>
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start', marginHorizontal: -space.sm },
  day: { alignItems: 'center', gap: space.xs },
  share: { flex: 1, minWidth: 0 },
  mark: {
    width: size.tile + 2,
    height: size.tile + 2,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: { justifyContent: 'center', columnGap: space.md },
});
