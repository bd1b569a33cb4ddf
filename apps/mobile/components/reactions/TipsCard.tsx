import type { Dog, HomeSummary } from '@rdt/core';

import { Tip } from '@/components/guidance/Tip';
import { Card } from '@/components/ui';
import { restTip } from '@/lib/i18n/describe-guidance';

export function TipsCard({ tips }: { dog: Dog } & Pick<HomeSummary, 'tips' | 'recovery'>) {
  if (tips[0]?.kind !== 'rest') return null;
  return (
    <Card>
      <Tip {...restTip()} />
    </Card>
  );
}
