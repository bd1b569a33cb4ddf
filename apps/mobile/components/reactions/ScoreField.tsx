import { type Reaction, scoreBand } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Inline, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatScoreMeaning } from '@/lib/i18n/format';
import { size, space } from '@/theme';

import { ScoreSlider } from './ScoreSlider';

interface Props extends Pick<Reaction, 'score' | 'scoreSource'> {
  onChange: (score: number) => void;
}

export function ScoreField({ score, scoreSource, onChange }: Props) {
  const suggested = scoreSource === 'preset';
  return (
    <Stack gap="xs">
      <Inline gap="md" style={styles.reading}>
        <Text variant="figure" tone={suggested ? 'secondary' : scoreBand(score)}>
          {suggested ? t('reactions.suggestedScore', { score }) : score}
        </Text>
        <Text
          variant={suggested ? 'detail' : 'detailStrong'}
          tone={suggested ? 'secondary' : 'text'}
          style={styles.meaning}
        >
          {formatScoreMeaning(score)}
        </Text>
      </Inline>
      <ScoreSlider score={score} suggested={suggested} onChange={onChange} />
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
  // Room for two lines, so that the slider stays put under the thumb as the words change.
  reading: { minHeight: size.target },
  meaning: { flex: 1 },
  ends: { marginTop: space.hair, alignItems: 'flex-start' },
  highEnd: { textAlign: 'right' },
});
