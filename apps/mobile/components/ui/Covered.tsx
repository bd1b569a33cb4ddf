import type { ReactNode } from 'react';

import { Stack } from './Stack';

export interface Props {
  covered: boolean;
  fill?: boolean;
  children: ReactNode;
}

/** Hides what is under a sheet from screen readers. */
export function Covered({ covered, fill = true, children }: Props) {
  return (
    <Stack gap="none" fill={fill} collapsable={false} aria-hidden={covered}>
      {children}
    </Stack>
  );
}
