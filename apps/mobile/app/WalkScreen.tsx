import { RecordScreen } from '@/components/shell/RecordScreen';
import { CompletedWalk } from '@/components/walks/CompletedWalk';
import { RunningWalk } from '@/components/walks/RunningWalk';
import { useWalk } from '@/hooks/use-walks';

import type { ScreenProps } from './routes';

/** One route for both states, so that a walk that ends by itself turns into its detail. */
export function WalkScreen({ route }: ScreenProps<'Walk'>) {
  return (
    <RecordScreen query={useWalk(route.params.walkId)}>
      {(found) =>
        found.walk.state === 'active' ? <RunningWalk {...found} /> : <CompletedWalk {...found} />
      }
    </RecordScreen>
  );
}
