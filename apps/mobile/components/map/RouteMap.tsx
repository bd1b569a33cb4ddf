import { Loaded } from '@/components/ui';
import type { WalkWithReactions } from '@/components/walks/WalkFigures';
import { useWalkRoute } from '@/hooks/walks/use-walk-route';
import { pinsOf } from '@/lib/map/markers';

import { PinMap } from './PinMap';

/** A walk's route with its reactions. While the walk runs, it follows the latest point. */
export function RouteMap({ walk, reactions, opens }: WalkWithReactions & { opens?: boolean }) {
  const pins = pinsOf(reactions);
  return (
    <Loaded query={useWalkRoute(walk.id)}>
      {(route) => (
        <PinMap pins={pins} route={route} follows={walk.state === 'active'} opens={opens} />
      )}
    </Loaded>
  );
}
