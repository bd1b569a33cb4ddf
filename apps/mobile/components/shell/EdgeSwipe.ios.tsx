import type { ComponentProps } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Stack } from '@/components/ui';
import { size, space } from '@/theme';

import type { EdgeSwipe as Elsewhere } from './EdgeSwipe';

const FAR_ENOUGH = 2 * size.target;
/** A flick counts as the way that it would go in this many seconds. */
const MOMENTUM = 0.2;

/** An iPhone has no Back button, and goes back on a swipe from the left edge. */
export function EdgeSwipe({ onSwipe, children }: ComponentProps<typeof Elsewhere>) {
  const swipe = Gesture.Pan()
    .enabled(onSwipe !== undefined)
    .runOnJS(true)
    .hitSlop({ left: 0, width: space.lg })
    .activeOffsetX(space.md)
    .failOffsetY([-space.xl, space.xl])
    .onEnd(({ translationX, velocityX }, finished) => {
      if (finished && translationX + velocityX * MOMENTUM > FAR_ENOUGH) onSwipe?.();
    });
  return (
    <GestureDetector gesture={swipe}>
      <Stack gap="none" fill collapsable={false}>
        {children}
      </Stack>
    </GestureDetector>
  );
}
