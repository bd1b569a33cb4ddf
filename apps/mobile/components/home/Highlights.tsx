import type { Dog, HomeSummary } from '@rdt/core';

import { LinkedTips } from '@/components/guidance/LinkedTips';
import { Card } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { describeHighlights } from '@/lib/i18n/describe-highlights';

export function Highlights({ home, dog }: { home: HomeSummary; dog: Dog }) {
  return (
    <Card>
      <LinkedTips dogId={dog.id} tips={describeHighlights(home, dog.name, useToday())} />
    </Card>
  );
}
