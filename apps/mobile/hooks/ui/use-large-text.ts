import { useTextScale } from '@/lib/display/text-size';

/** Whether text is so large that things side by side should stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.4;
