import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Accent, groundOf, type IconName, radius, size, space, usePalette } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** A fuller name for screen readers. It starts with the label. */
  spokenLabel?: string;
  variant?: 'solid' | 'soft' | 'plain';
  accent?: Accent;
  icon?: IconName;
  small?: boolean;
  /** For work that takes long enough to notice, such as a request. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, variant = 'solid', accent = 'tint', icon, small, busy } = props;
  const colors = usePalette();
  const tone = variant === 'solid' ? 'onSolid' : accent;
  const backgrounds = { solid: colors[accent], soft: colors[groundOf(accent)], plain: undefined };
  return (
    <Tappable
      label={props.spokenLabel ?? label}
      onPress={props.onPress}
      disabled={props.disabled || busy}
      style={[
        styles.button,
        small ? styles.small : styles.regular,
        { backgroundColor: backgrounds[variant] },
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={small ? size.smallIcon : size.icon} />
      )}
      <Text
        variant={small ? 'detailStrong' : 'bodyStrong'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  regular: { minHeight: size.button, borderRadius: radius.card },
  small: { borderRadius: radius.field },
  label: { flexShrink: 1 },
});
