import { RecordScreen } from '@/components/shell/RecordScreen';
import { CompletedWalk } from '@/components/walks/CompletedWalk';
import { RunningWalk } from '@/components/walks/running/RunningWalk';
import { useWalkRecord } from '@/hooks/walks/use-walks';

import type { ScreenProps } from './screens';

/** One route for both states, so that a walk that ends by itself turns into its detail. */
export function WalkRecordScreen({ route }: ScreenProps<'Walk'>) {
  return (
    <RecordScreen query={useWalkRecord(route.params.walkId)}>
      {(found) =>
        found.walk.state === 'active' ? (
          <RunningWalk opened={found.walk} />
        ) : (
          <CompletedWalk {...found} />
        )
      }
    </RecordScreen>
  );
}
