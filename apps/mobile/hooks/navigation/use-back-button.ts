import { useEffect, useEffectEvent } from 'react';

import { interceptBack } from '@/lib/display/back-button';

/** Takes Android's back button from whatever had it before, while mounted and `active`. */
export function useBackButton(onBack: () => void, active = true): void {
  const pressed = useEffectEvent(onBack);
  useEffect(() => (active ? interceptBack(() => pressed()) : undefined), [active]);
}
