import type { Props } from './Covered';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

export function Covered({ covered, fill = true, children }: Props) {
  return (
    <div inert={covered} aria-hidden={covered} style={fill ? FILL : undefined}>
      {children}
    </div>
  );
}
