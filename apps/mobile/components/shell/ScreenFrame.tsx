import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { VisibleContext } from '@/hooks/navigation/use-visible';

/** A drawer never unmounts its screens. This does, unless `kept`, so no form shows an old record. */
export function ScreenFrame({ kept, children }: { kept: boolean; children: ReactNode }) {
  const visible = useIsFocused();
  return <VisibleContext value={visible}>{visible || kept ? children : null}</VisibleContext>;
}
