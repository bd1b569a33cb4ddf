import { type Dog, instantOf, isStillTiming, MINUTE, type Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '@/components/ui';
import { useActiveDog, useDogById, useDogs, useSwitchDog } from '@/hooks/dogs/use-dogs';
import { useTimedReaction } from '@/hooks/reactions/use-recovery-timer';
import { useNow } from '@/hooks/time/use-clock';
import { useActiveWalks } from '@/hooks/walks/use-walks';
import { t } from '@/lib/i18n';
import { formatDuration, joinFacts } from '@/lib/i18n/format';
import { usePalette } from '@/theme';

function WalkBanner({ walk }: { walk: Walk }) {
  const navigation = useNavigation();
  const minutes = Math.floor((useNow(MINUTE / 6) - instantOf(walk.startedAt)) / MINUTE);
  return (
    <RowGroup style={{ backgroundColor: usePalette().tintGround }}>
      <Row
        icon="walk"
        title={joinFacts(
          t('walks.banner', { name: useDogById(walk.dogId).name }),
          minutes > 0 && formatDuration(minutes),
        )}
        onPress={() => navigation.navigate('Walk', { walkId: walk.id })}
      />
    </RowGroup>
  );
}

function RecoveryBanner({ dog }: { dog: Dog }) {
  const timed = useTimedReaction(dog.id);
  const now = useNow(MINUTE);
  const switchDog = useSwitchDog();
  const backgroundColor = usePalette().moderateGround;
  if (!isStillTiming(timed ?? null, now)) return null;
  return (
    <RowGroup style={{ backgroundColor }}>
      <Row
        icon="timer-sand"
        accent="moderate"
        title={t('home.status.recovering', { name: dog.name })}
        onPress={() => switchDog(dog.id)}
      />
    </RowGroup>
  );
}

/** What is running and would otherwise be out of sight: any dog's walk, and other dogs' timers. */
export function Banners() {
  const { id } = useActiveDog();
  const others = useDogs().filter((dog) => dog.id !== id);
  return (
    <>
      {useActiveWalks().data?.map((walk) => (
        <WalkBanner key={walk.id} walk={walk} />
      ))}
      {others.map((dog) => (
        <RecoveryBanner key={dog.id} dog={dog} />
      ))}
    </>
  );
}
