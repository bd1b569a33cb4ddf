import { Children, type ReactNode } from 'react';

import { useLargeText } from '@/hooks/ui/use-large-text';

import { Inline, Stack } from './Stack';

/** Buttons of equal width side by side, or one above the other when the text is large. */
export function ButtonPair({ children }: { children: ReactNode }) {
  if (useLargeText()) return <Stack>{children}</Stack>;
  return (
    <Inline>
      {Children.map(children, (button) => (
        <Stack fill>{button}</Stack>
      ))}
    </Inline>
  );
}
