import { instantOf, isCalm, type Reaction, SECOND, type Walk } from '@rdt/core';

import { Card, Figures } from '@/components/ui';
import { useNow } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatElapsed, formatWalkLength } from '@/lib/i18n/format';

export interface WalkWithReactions {
  walk: Walk;
  reactions: Reaction[];
}

function FiguresCard({
  time,
  reactions,
}: {
  time: { label: string; value: string };
  reactions: Reaction[];
}) {
  const calm = reactions.filter(({ score }) => isCalm(score)).length;
  return (
    <Card>
      <Figures
        figures={[
          time,
          { label: t('walks.reactions'), value: String(reactions.length) },
          { label: t('walks.calm'), value: String(calm), tone: calm ? 'calm' : undefined },
        ]}
      />
    </Card>
  );
}

/** The timer derives from the start, so it is right after the app was killed too. */
export function RunningWalkFigures({ walk, reactions }: WalkWithReactions) {
  const value = formatElapsed(useNow(SECOND) - instantOf(walk.startedAt));
  return <FiguresCard time={{ label: t('walks.time'), value }} reactions={reactions} />;
}

export function WalkFigures({ walk, reactions }: WalkWithReactions) {
  return (
    <FiguresCard
      time={{ label: t('walks.duration'), value: formatWalkLength(walk) }}
      reactions={reactions}
    />
  );
}
