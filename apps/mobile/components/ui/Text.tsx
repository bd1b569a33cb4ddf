import { Text as NativeText, type TextProps } from 'react-native';

import { type Tone, type, type TypeStyle, usePalette } from '@/theme';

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
  const colors = usePalette();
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
