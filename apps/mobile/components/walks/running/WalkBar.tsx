import type { Walk } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/shell/BarButtons';
import { Button, Icon, Inline, Tappable, Text } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { useEndWalk } from '@/hooks/walks/use-walk-actions';
import { t } from '@/lib/i18n';
import { joinNames } from '@/lib/i18n/describe-walk';
import { radius, shadow, size, space, usePalette } from '@/theme';

interface Props {
  walks: Walk[];
  walk: Walk;
  /** Where there is a map, the name folds the notes that lie over it. */
  notes?: { shown: boolean; toggle: () => void };
}

/** Names the dogs that "End walk" brings home. It is far from "Reaction!" and a hurried thumb. */
export function WalkBar({ walks, walk, notes }: Props) {
  const colors = usePalette();
  const pill = [styles.pill, { backgroundColor: colors.card, borderColor: colors.hairline }];
  const largeText = useLargeText();
  const end = useEndWalk(walk);
  const names = joinNames(
    useDogs().filter((dog) =>
      walks.some(({ dogId, startedAt }) => dogId === dog.id && startedAt === walk.startedAt),
    ),
  );

  const text = (
    <Text variant="detailStrong" numberOfLines={2} style={styles.shrinks}>
      {names}
    </Text>
  );
  const title = (
    <View role="heading" aria-level={1} style={styles.title}>
      {notes ? (
        <Tappable
          label={t('walks.notesAndLogs', { names })}
          selected={notes.shown}
          onPress={notes.toggle}
          style={[pill, styles.name]}
        >
          {text}
          <Icon name={notes.shown ? 'chevron-up' : 'text-box-outline'} size={size.smallIcon} />
        </Tappable>
      ) : (
        <View style={[pill, styles.name]}>{text}</View>
      )}
    </View>
  );
  return (
    <View style={styles.bar}>
      <Inline style={styles.row}>
        <View style={pill}>
          <BackButton />
        </View>
        {!largeText && title}
        <Button
          variant="plain"
          small
          label={t('walks.end')}
          onPress={() => void end()}
          style={pill}
        />
      </Inline>
      {largeText && title}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.md, gap: space.sm, pointerEvents: 'box-none' },
  row: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  pill: { borderRadius: radius.round, borderWidth: StyleSheet.hairlineWidth, ...shadow.card },
  title: { flexShrink: 1, alignSelf: 'center', maxWidth: '100%' },
  name: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.lg,
  },
  shrinks: { flexShrink: 1 },
});
