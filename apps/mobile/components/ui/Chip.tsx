import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type IconName, radius, size, space, usePalette } from '@/theme';

import { Icon } from './Icon';
import { Inline } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that acts at once and stays as it is. */
  selected?: boolean;
  spokenLabel?: string;
  icon?: IconName;
  /** Shares out its line's spare width with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, selected, spokenLabel, icon, grow, style }: ChipProps) {
  const colors = usePalette();
  const tone = selected ? 'onSolid' : 'text';
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={onPress}
      selected={selected}
      style={[
        styles.chip,
        grow && styles.grow,
        { backgroundColor: selected ? colors.tint : colors.fill },
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={selected ? tone : 'secondary'} size={size.smallIcon} />}
      <Text variant="detailStrong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Chips that answer one question, which `label` names for screen readers. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Inline wrap role="group" aria-label={label} style={styles.group}>
      {children}
    </Inline>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
  grow?: boolean;
}

/** One of a few, as chips. */
export function Choice<Value extends string | number>(props: ChoiceProps<Value>) {
  return (
    <ChipGroup label={props.label}>
      {props.options.map((option) => (
        <Chip
          key={option}
          label={props.labelOf(option)}
          selected={option === props.value}
          onPress={() => props.onChange(option)}
          grow={props.grow}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.snug, alignItems: 'stretch' },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  grow: { flexGrow: 1, paddingHorizontal: space.snug },
  label: { flexShrink: 1, minWidth: 0 },
});
