import type { Walk } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/shell/BarButtons';
import { Button, Inline, Text } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { useEndWalk } from '@/hooks/walks/use-walk-actions';
import { t } from '@/lib/i18n';
import { joinNames } from '@/lib/i18n/describe-walk';
import { radius, shadow, size, space, usePalette } from '@/theme';

/** Names the dogs that "End walk" brings home. It is far from "Reaction!" and a hurried thumb. */
export function WalkBar({ walks, walk }: { walks: Walk[]; walk: Walk }) {
  const colors = usePalette();
  const pill = [styles.pill, { backgroundColor: colors.card }];
  const largeText = useLargeText();
  const end = useEndWalk(walk);
  const party = useDogs().filter((dog) =>
    walks.some(({ dogId, startedAt }) => dogId === dog.id && startedAt === walk.startedAt),
  );
  const name = (
    <Inline style={[pill, styles.name]}>
      <View style={[styles.live, { backgroundColor: colors.calm }]} />
      <Text variant="detailStrong" heading={1} numberOfLines={2} style={styles.shrinks}>
        {joinNames(party)}
      </Text>
    </Inline>
  );
  return (
    <View style={styles.bar}>
      <Inline style={styles.row}>
        <View style={pill}>
          <BackButton />
        </View>
        {!largeText && name}
        <Button
          variant="plain"
          small
          label={t('walks.end')}
          onPress={() => void end()}
          style={pill}
        />
      </Inline>
      {largeText && name}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.md, gap: space.sm, pointerEvents: 'box-none' },
  row: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  pill: { borderRadius: radius.round, ...shadow.card },
  name: { flexShrink: 1, alignSelf: 'center', minHeight: size.target, paddingHorizontal: space.lg },
  live: { width: space.sm, height: space.sm, borderRadius: radius.round },
  shrinks: { flexShrink: 1 },
});
