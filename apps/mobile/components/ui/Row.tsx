import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/ui/use-large-text';
import { type Accent, type IconName, size, space, type Tone } from '@/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  /** Grey text at the far end. */
  value?: string;
  icon?: IconName;
  accent?: Accent;
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** A badge or a switch at the far end. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Off for a row that acts on the spot and opens nothing. */
  chevron?: boolean;
  selected?: boolean;
}

export function Row({ title, detail, value, icon, accent, tone, onPress, ...rest }: Props) {
  const { leading, trailing, chevron = onPress !== undefined, selected } = rest;
  const stacked = useLargeText();
  const valueText = value ? (
    <Text variant="detail" tone="secondary" style={!stacked && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading ?? (icon && !stacked && <IconTile name={icon} accent={accent} />)}
      <Stack gap="none" fill>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="footnote" tone="secondary">
            {detail}
          </Text>
        ) : null}
        {stacked && valueText}
      </Stack>
      {!stacked && valueText}
      {trailing}
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="secondary" size={20} />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} selected={selected} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.roomy,
  },
  value: { maxWidth: '60%', textAlign: 'right' },
  chevron: { marginHorizontal: -space.snug },
});
