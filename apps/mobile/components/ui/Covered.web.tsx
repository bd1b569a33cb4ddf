import type { ReactNode } from 'react';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

export function Covered({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <div inert={covered} aria-hidden={covered} style={FILL}>
      {children}
    </div>
  );
}
