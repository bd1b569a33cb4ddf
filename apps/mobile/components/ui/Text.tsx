import { Text as NativeText, type TextProps } from 'react-native';

import { type TextVariant, type Tone, type, useColors } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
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
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={type[variant].maxScale}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        type[variant].style,
        { color: colors[tone] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
