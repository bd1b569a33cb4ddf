import type { Status } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { PresetNote } from '@/components/reactions/PresetNote';
import { Badge, Card, Icon, IconTile, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { space } from '@/theme';

import { describeStatus } from './describe-status';

export function StatusCard({ status, name }: { status: Status; name: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const {
    icon,
    accent,
    sentence,
    detail,
    strength,
    presets = 0,
  } = describeStatus(status, name, today);
  const open = {
    recovering: undefined,
    rest: () =>
      'reactionId' in status &&
      navigation.navigate('ReactionDetail', { reactionId: status.reactionId }),
    hardDay: () => navigation.navigate('History', { day: today }),
    change: () => navigation.navigate('Insights'),
  }[status.kind];

  const card = (
    <Card style={styles.card}>
      <Inline gap="md" style={styles.top}>
        <IconTile name={icon} accent={accent} />
        <Text variant="heading" style={styles.sentence}>
          {sentence}
        </Text>
        {open && <Icon name="chevron-right" tone="secondary" />}
      </Inline>
      <Stack style={styles.details}>
        {strength && <Badge label={strength} accent={accent} />}
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
        <PresetNote count={presets} />
      </Stack>
    </Card>
  );
  return open ? <Tappable onPress={open}>{card}</Tappable> : card;
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { alignItems: 'center' },
  sentence: { flex: 1 },
  details: { alignItems: 'flex-start' },
});
