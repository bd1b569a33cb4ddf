import { scoreBand } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Inline, Slider, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatScoreMeaning } from '@/lib/i18n/format';
import { size, space } from '@/theme';

import { ScoreButtons } from './ScoreButtons';

const spokenScore = (score: number) =>
  t('reactions.scoreButton', { score, meaning: formatScoreMeaning(score) });

export function ScoreField({
  score,
  onChange,
}: {
  score: number;
  onChange: (score: number) => void;
}) {
  const band = scoreBand(score);
  return (
    <Stack gap="none">
      <Inline gap="md" style={styles.reading}>
        <Text variant="figure" tone={band}>
          {score}
        </Text>
        <Text variant="detailStrong" style={styles.meaning}>
          {formatScoreMeaning(score)}
        </Text>
      </Inline>
      <Slider
        label={t('reactions.slider')}
        valueText={spokenScore(score)}
        min={1}
        max={10}
        value={score}
        accent={band}
        onChange={onChange}
      />
      <ScoreButtons
        label={t('reactions.score')}
        value={score}
        spokenLabel={spokenScore}
        onPress={onChange}
      />
      <Inline gap="lg" style={styles.ends}>
        {[1, 10].map((end) => (
          <Text
            key={end}
            variant="caption"
            tone="secondary"
            style={[styles.meaning, end === 10 && styles.highEnd]}
          >
            {t('reactions.scaleEnd', { score: end, meaning: formatScoreMeaning(end) })}
          </Text>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the buttons stay put under the thumb as the words change.
  reading: { minHeight: size.target },
  meaning: { flex: 1 },
  ends: { marginTop: space.snug, alignItems: 'flex-start' },
  highEnd: { textAlign: 'right' },
});
