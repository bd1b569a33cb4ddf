import { type TextStyle, useWindowDimensions } from 'react-native';

/** The phone scales both by the owner's text size, up to the text's `maxFontSizeMultiplier`. */
export const fontMetrics = (points: number, leading: number, _maxScale: number): TextStyle => ({
  fontSize: points,
  lineHeight: Math.round(points * leading),
});

export const useTextScale = (): number => useWindowDimensions().fontScale;
