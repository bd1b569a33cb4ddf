import { Loaded } from '@/components/ui';
import { useWalkRoute } from '@/hooks/walks/use-walk-route';
import type { WalkWithReactions } from '@/hooks/walks/use-walks';
import { pinsOf } from '@/lib/map/markers';

import { PinMap } from './PinMap';

/** A finished walk's route with its reactions. */
export function RouteMap({ walk, reactions }: WalkWithReactions) {
  const pins = pinsOf(reactions);
  return (
    <Loaded query={useWalkRoute(walk.id)}>{(route) => <PinMap pins={pins} route={route} />}</Loaded>
  );
}
