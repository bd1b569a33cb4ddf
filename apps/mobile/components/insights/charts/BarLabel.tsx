import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { type Accent, size, space } from '@/theme';

interface Props {
  title: string;
  detail: string;
  shown: string;
  accent?: Accent;
}

/** The words over a bar. In large text, the title has a line to itself. */
export function BarLabel({ title, detail, shown, accent }: Props) {
  const largeText = useLargeText();
  const name = (
    <Text variant="detailStrong" style={styles.word}>
      {title}
    </Text>
  );
  return (
    <>
      {largeText && name}
      <Inline gap="xs">
        <Inline wrap gap="none" fill style={styles.words}>
          {!largeText && name}
          <Text variant="footnote" tone="secondary" style={styles.word}>
            {detail}
          </Text>
        </Inline>
        <Text
          variant={largeText ? 'detailStrong' : 'bodyStrong'}
          tone={accent ?? 'secondary'}
          style={styles.figure}
        >
          {shown}
        </Text>
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="secondary" size={size.smallIcon} />
        </View>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'baseline', columnGap: space.sm },
  word: { maxWidth: '100%' },
  figure: { maxWidth: '50%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  chevron: { marginLeft: -space.hair, marginRight: -space.snug },
});
