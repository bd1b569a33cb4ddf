import { type TextStyle, useWindowDimensions } from 'react-native';

/** The phone scales both by the owner's text size. */
export const fontMetrics = (points: number, leading: number): TextStyle => ({
  fontSize: points,
  lineHeight: Math.round(points * leading),
});

export const useTextScale = (): number => useWindowDimensions().fontScale;
