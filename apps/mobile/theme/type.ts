import type { TextStyle } from 'react-native';

import { fontMetrics } from '@/lib/display/text-size';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const style = (weight: keyof typeof fonts, points: number, leading: number): TextStyle => ({
  fontFamily: fonts[weight],
  letterSpacing: points >= 22 ? -0.5 : points >= 15 ? -0.2 : 0,
  ...fontMetrics(points, leading),
});

export const type = {
  largeTitle: style('bold', 34, 1.2),
  title: style('bold', 28, 1.2),
  heading: style('bold', 22, 1.25),
  figure: { ...style('bold', 28, 1.2), fontVariant: ['tabular-nums'] },
  body: style('regular', 17, 1.3),
  bodyStrong: style('semibold', 17, 1.3),
  detail: style('regular', 15, 1.35),
  detailStrong: style('semibold', 15, 1.35),
  footnote: style('regular', 13, 1.35),
  footnoteStrong: style('semibold', 13, 1.35),
  caption: style('regular', 12, 1.3),
  group: { ...style('semibold', 12, 1.3), textTransform: 'uppercase', letterSpacing: 0.5 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;
