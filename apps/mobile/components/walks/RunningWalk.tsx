import { RouteMap } from '@/components/map/RouteMap';
import { RecoveryTimer } from '@/components/reactions/RecoveryTimer';
import { BackButton } from '@/components/shell/BarButtons';
import { Button, NoteCard, Screen, Stack, Text } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useNewReaction } from '@/hooks/reactions/use-new-reaction';
import { useTimedReaction } from '@/hooks/reactions/use-recovery-timer';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { useEndWalk } from '@/hooks/walks/use-walk-actions';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

import { CalmButtons } from './CalmButtons';
import { ReactionButton } from './ReactionButton';
import { RecordingNote } from './RecordingNote';
import { RunningWalkFigures, type WalkWithReactions } from './WalkFigures';
import { WalkReactions } from './WalkReactions';

export function RunningWalk({ walk, reactions }: WalkWithReactions) {
  const dog = useDogById(walk.dogId);
  const { likelyCategories, openSheet, saveCalm } = useNewReaction(dog);
  const timed = useTimedReaction(dog.id);
  const end = useEndWalk(walk);
  // Large text would leave the page no room, so then only "Reaction!" stays pinned.
  const largeText = useLargeText();

  const controls = (
    <Stack>
      {timed && <RecoveryTimer reaction={timed} />}
      {likelyCategories && <CalmButtons likely={likelyCategories} onPress={saveCalm} />}
    </Stack>
  );
  return (
    <Screen
      leading={<BackButton />}
      // Far from "Reaction!", where a hurried thumb cannot end the walk by mistake.
      trailing={
        <Button
          variant="soft"
          small
          label={t('walks.end')}
          onPress={end}
          style={{ marginRight: space.roomy }}
        />
      }
      footer={
        <>
          {!largeText && controls}
          <ReactionButton onPress={openSheet} />
        </>
      }
    >
      <Text variant="title" heading={1}>
        {t('walks.activeTitle', { name: dog.name })}
      </Text>
      {largeText && controls}
      <RunningWalkFigures walk={walk} reactions={reactions} />
      <NoteCard title={t('dogs.thresholdNotes')} text={dog.thresholdNotes} />
      <RouteMap walk={walk} reactions={reactions} />
      <RecordingNote />
      <WalkReactions reactions={[...reactions].reverse()} />
    </Screen>
  );
}
