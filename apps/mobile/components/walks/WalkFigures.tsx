import type { Reaction } from '@rdt/core';

import { type Figure, Figures } from '@/components/ui';
import { t } from '@/lib/i18n';
import { countCalmTaps } from '@/lib/i18n/describe-walk';

export function WalkFigures({ time, reactions }: { time: Figure; reactions: Reaction[] }) {
  const calm = countCalmTaps(reactions);
  return (
    <Figures
      figures={[
        time,
        { label: t('walks.reactions'), value: String(reactions.length - calm) },
        { label: t('walks.calmMoments'), value: String(calm), tone: calm ? 'calm' : undefined },
      ]}
    />
  );
}
