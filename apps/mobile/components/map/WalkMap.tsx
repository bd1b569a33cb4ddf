import { Loaded } from '@/components/ui';
import type { WalkWithReactions } from '@/components/walks/WalkFigures';
import { useRoute } from '@/hooks/use-route';
import { pinsOf } from '@/lib/map/markers';

import { PinMap } from './PinMap';

/** A walk's route with its reactions. While the walk runs, it follows the latest point. */
export function WalkMap({ walk, reactions, opens }: WalkWithReactions & { opens?: boolean }) {
  const pins = pinsOf(reactions);
  return (
    <Loaded query={useRoute(walk.id)}>
      {(route) => (
        <PinMap pins={pins} route={route} follows={walk.state === 'active'} opens={opens} />
      )}
    </Loaded>
  );
}
