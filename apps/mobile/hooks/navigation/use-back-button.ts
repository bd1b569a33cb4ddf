import { useEffect, useEffectEvent } from 'react';

import { interceptBack } from '@/lib/display/back-button';

/** While mounted, Android's back button calls this in place of going back. */
export function useBackButton(onBack: () => void): void {
  const pressed = useEffectEvent(onBack);
  useEffect(() => interceptBack(() => pressed()), []);
}
