import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Inline, Tappable, Text } from '@/components/ui';
import {
  type Accent,
  groundOf,
  type IconName,
  markOf,
  radius,
  size,
  space,
  usePalette,
} from '@/theme';

interface Props {
  icon: IconName;
  accent: Accent;
  /** A few words above the sentence. */
  label: string;
  sentence: string;
  detail?: string;
  onPress?: () => void;
  /** On plain card, under the coloured part. */
  children?: ReactNode;
}

/** A card in the colour of its news. */
export function Spotlight({ icon, accent, label, sentence, detail, onPress, children }: Props) {
  const colors = usePalette();
  const style = [styles.news, { backgroundColor: colors[groundOf(accent)] }];
  const news = (
    <>
      <Inline>
        <View style={[styles.disc, { backgroundColor: colors[markOf(accent)] }]}>
          <Icon name={icon} tone="onSolid" size={space.lg} />
        </View>
        <Text variant="footnoteStrong" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" tone="text" size={size.smallIcon} />}
      </Inline>
      <Text variant="heading">{sentence}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Tappable onPress={onPress} style={style}>
          {news}
        </Tappable>
      ) : (
        <View style={style}>{news}</View>
      )}
      {children ? <View style={styles.below}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  news: { padding: space.lg, gap: space.snug },
  disc: { padding: space.xs, borderRadius: radius.round },
  label: { flex: 1 },
  below: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
