import { Text as NativeText, type TextProps } from 'react-native';

import { type TextVariant, type Tone, type, useColors } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** Makes the text a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

/** Beyond twice its size, a word no longer fits a small phone. Titles start large already. */
const maxScaleOf = (variant: TextVariant) =>
  variant === 'largeTitle' || variant === 'title' ? 1.4 : 2;

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  heading,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[type[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
