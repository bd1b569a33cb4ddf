import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { styleEach, type Tone, type, type TypeStyle, useInk } from '@/theme';

interface Props extends TextProps {
  variant?: TypeStyle;
  tone?: Tone;
  centered?: boolean;
  /** Makes the text a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  heading,
  style,
  ...rest
}: Props) {
  const ink = useInk(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={type[variant].maxScale}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[variants[variant], ink, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = styleEach(type, ({ style }) => style);

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
