import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Tappable, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import type { VerdictText } from '@/lib/i18n/describe-change';
import { groundOf, radius, size, space, usePalette } from '@/theme';

interface Props extends VerdictText {
  /** Nothing follows it in its card. */
  alone?: boolean;
  onPress?: () => void;
}

/** The top of a card of change: the verdict on its colour, how sure it is, and what to bear in mind. */
export function VerdictBand({ icon, accent, answer, strength, note, alone, onPress }: Props) {
  const largeText = useLargeText();
  const backgroundColor = usePalette()[groundOf(accent)];
  const style = [styles.band, alone && styles.alone, { backgroundColor }];
  const content = (
    <>
      <Inline>
        <Text variant={largeText ? 'bodyStrong' : 'heading'} style={styles.fill}>
          {answer}
        </Text>
        {onPress && <Icon name="chevron-right" tone={accent} />}
      </Inline>
      {strength && (
        <Inline gap="snug">
          <Icon name={icon} tone={accent} size={size.smallIcon} />
          <Text variant="detailStrong" tone={accent} style={styles.fill}>
            {strength}
          </Text>
        </Inline>
      )}
      {note ? <Text variant="detail">{note}</Text> : null}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: space.hair,
    padding: space.lg,
    paddingRight: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  alone: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  fill: { flex: 1 },
});
