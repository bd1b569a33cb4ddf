import type { Status } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { PresetNote } from '@/components/reactions/PresetNote';
import { Badge, Card, Icon, IconTile, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { describeStatus } from '@/lib/i18n/describe-status';
import { space } from '@/theme';

export function StatusCard({ status, name }: { status: Status; name: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const {
    icon,
    accent,
    sentence,
    detail,
    strength,
    presets = 0,
  } = describeStatus(status, name, today);

  function open() {
    if (status.kind === 'rest')
      navigation.navigate('ReactionDetail', { reactionId: status.reactionId });
    else if (status.kind === 'hardDay') navigation.navigate('History', { day: today });
    else navigation.navigate('Insights');
  }
  const opens = status.kind !== 'recovering';

  const card = (
    <Card style={styles.card}>
      <Inline gap="md">
        {!largeText && <IconTile name={icon} accent={accent} />}
        <Text variant="heading" style={styles.sentence}>
          {sentence}
        </Text>
        {opens && <Icon name="chevron-right" tone="secondary" />}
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
  return opens ? <Tappable onPress={open}>{card}</Tappable> : card;
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  sentence: { flex: 1 },
  details: { alignItems: 'flex-start' },
});
