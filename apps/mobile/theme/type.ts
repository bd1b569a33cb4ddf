import type { TextStyle } from 'react-native';

import { fontMetrics } from '@/lib/display/text-size';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Past this size a long word no longer fits a small phone, so titles grow less than body text. */
const LARGEST_POINTS = 38;

function variant(weight: keyof typeof fonts, points: number, leading: number, extra?: TextStyle) {
  const maxScale = Math.min(2, LARGEST_POINTS / points);
  const style: TextStyle = {
    fontFamily: fonts[weight],
    letterSpacing: points >= 22 ? -0.5 : points >= 15 ? -0.2 : 0,
    ...fontMetrics(points, leading, maxScale),
    ...extra,
  };
  return { style, maxScale };
}

export const type = {
  largeTitle: variant('bold', 34, 1.2),
  title: variant('bold', 28, 1.2),
  heading: variant('bold', 22, 1.25),
  figure: variant('bold', 28, 1.2, { fontVariant: ['tabular-nums'] }),
  body: variant('regular', 17, 1.3),
  bodyStrong: variant('semibold', 17, 1.3),
  detail: variant('regular', 15, 1.35),
  detailStrong: variant('semibold', 15, 1.35),
  footnote: variant('regular', 13, 1.35),
  footnoteStrong: variant('semibold', 13, 1.35),
  caption: variant('regular', 12, 1.3),
  group: variant('semibold', 12, 1.3, { textTransform: 'uppercase', letterSpacing: 0.5 }),
};

export type TypeStyle = keyof typeof type;
