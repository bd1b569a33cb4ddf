import type { TextStyle } from 'react-native';

const DEFAULT_REM = 16;

/** In rem, so that the browser's text size does what the phone's does. */
export const fontMetrics = (points: number, leading: number, maxScale: number) =>
  ({
    fontSize: `min(${points / DEFAULT_REM}rem, ${points * maxScale}px)`,
    lineHeight: `${leading}`,
  }) as unknown as TextStyle;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;

export const useTextScale = (): number => scale;
