import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useBackButton } from '@/hooks/navigation/use-back-button';
import { useWayBack, WayBackContext } from '@/hooks/navigation/use-going-back';
import { VisibleContext } from '@/hooks/navigation/use-visible';

import { EdgeSwipe } from './EdgeSwipe';

interface Props {
  /** Whether it keeps its place while something that was opened from it is on show. */
  kept: boolean;
  /** Off where a swipe from the edge opens the drawer. */
  swipesBack: boolean;
  children: ReactNode;
}

const isVisit = (entry: unknown): entry is { key: string } => 'key' in Object(entry);

/**
 * One visit to a screen. A drawer never unmounts its screens, so this does once Back can no longer
 * lead to one, and the next visit starts afresh.
 */
export function ScreenFrame({ kept, swipesBack, children }: Props) {
  const { key } = useRoute();
  const visible = useIsFocused();
  const isOnPath = useNavigationState(({ history = [] }) =>
    history.some((entry) => isVisit(entry) && entry.key === key),
  );
  const canGoBack = useNavigationState(({ history = [] }) => history.filter(isVisit).length > 1);
  const way = useWayBack();
  const back = () => void way.back();

  useBackButton(back, visible && canGoBack);

  if (!visible && !(kept && isOnPath)) return null;
  return (
    <VisibleContext value={visible}>
      <WayBackContext value={way}>
        <EdgeSwipe onSwipe={swipesBack ? back : undefined}>{children}</EdgeSwipe>
      </WayBackContext>
    </VisibleContext>
  );
}
