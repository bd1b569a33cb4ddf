import { instantOf, SECOND, type Walk } from '@rdt/core';

import { RecoveryTimer } from '@/components/reactions/RecoveryTimer';
import { Chip, ChipGroup } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { useTimedReaction } from '@/hooks/reactions/use-recovery-timer';
import { useNow } from '@/hooks/time/use-clock';
import type { WalkWithReactions } from '@/hooks/walks/use-walks';
import { t } from '@/lib/i18n';
import { formatElapsed } from '@/lib/i18n/format';

import { WalkFigures } from '../WalkFigures';

/** The time derives from the start, so it is right after the app was killed too. */
function LiveFigures({ walk, reactions }: WalkWithReactions) {
  const value = formatElapsed(useNow(SECOND) - instantOf(walk.startedAt));
  return <WalkFigures time={{ label: t('walks.time'), value }} reactions={reactions} />;
}

function TimerOf({ dogId }: { dogId: string }) {
  const timed = useTimedReaction(dogId);
  return timed && <RecoveryTimer reaction={timed} />;
}

interface Props extends WalkWithReactions {
  /** Of every dog that is out. */
  walks: Walk[];
  onChoose: (walkId: string) => void;
}

/** The chosen dog's figures, any dog's recovery timer and, next to the buttons, whom they log for. */
export function WalkReadings({ walks, walk, reactions, onChoose }: Props) {
  const out = useDogs().flatMap(({ id, name }) =>
    walks.filter(({ dogId }) => dogId === id).map((each) => ({ ...each, name })),
  );
  return (
    <>
      <LiveFigures walk={walk} reactions={reactions} />
      {out.map(({ dogId }) => (
        <TimerOf key={dogId} dogId={dogId} />
      ))}
      {out.length > 1 && (
        <ChipGroup label={t('walks.loggingFor')}>
          {out.map(({ id, name }) => (
            <Chip
              key={id}
              grow
              label={name}
              selected={id === walk.id}
              onPress={() => onChoose(id)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
