import type { ReactNode } from 'react';

import { Stack } from './Stack';

/** Hides what is under a sheet from screen readers. */
export function Covered({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <Stack gap="none" fill collapsable={false} aria-hidden={covered}>
      {children}
    </Stack>
  );
}
