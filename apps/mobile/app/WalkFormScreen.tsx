import { RecordScreen } from '@/components/shell/RecordScreen';
import { WalkSummary } from '@/components/walks/WalkSummary';
import { useWalksToSummarise } from '@/hooks/walks/use-walks';

import type { ScreenProps } from './screens';

export function WalkFormScreen({ route }: ScreenProps<'WalkForm'>) {
  const { walkId, justEnded = false } = route.params;
  return (
    <RecordScreen query={useWalksToSummarise(walkId, justEnded)}>
      {(found) => <WalkSummary {...found} justEnded={justEnded} />}
    </RecordScreen>
  );
}
