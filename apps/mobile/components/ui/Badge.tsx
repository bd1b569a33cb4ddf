import { scoreBand } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { t } from '@/lib/i18n';
import { type Accent, groundOf, radius, size, space, usePalette } from '@/theme';

import { Text } from './Text';

/** A word or two on a coloured ground, or on grey without an accent. */
export function Badge({ label, accent }: { label: string; accent?: Accent }) {
  const colors = usePalette();
  return (
    <View style={[styles.word, { backgroundColor: colors[accent ? groundOf(accent) : 'fill'] }]}>
      <Text variant="footnoteStrong" tone={accent ?? 'text'}>
        {label}
      </Text>
    </View>
  );
}

/** A score in its colour. */
export function ScoreBadge({ score }: { score: number }) {
  const band = scoreBand(score);
  const backgroundColor = usePalette()[groundOf(band)];
  return (
    <View
      accessible
      role="img"
      aria-label={t('vocabulary.scoreOf', { score })}
      style={[styles.score, { backgroundColor }]}
    >
      <Text variant="bodyStrong" tone={band}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  word: { borderRadius: radius.tile, paddingHorizontal: space.sm, paddingVertical: space.hair },
  score: {
    minWidth: size.tile + 2,
    minHeight: size.tile + 2,
    paddingHorizontal: space.snug,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
