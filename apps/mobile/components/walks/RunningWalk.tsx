import { WalkMap } from '@/components/map/WalkMap';
import { RecoveryTimer } from '@/components/reactions/RecoveryTimer';
import { BackButton } from '@/components/shell/BarButtons';
import { Button, NoteCard, Screen, Stack, Text } from '@/components/ui';
import { useDog } from '@/hooks/use-dogs';
import { useLargeText } from '@/hooks/use-large-text';
import { useLogReaction } from '@/hooks/use-log-reaction';
import { useTimedReaction } from '@/hooks/use-timed-reaction';
import { useEndWalk } from '@/hooks/use-walk-actions';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

import { CalmButtons } from './CalmButtons';
import { ReactionButton } from './ReactionButton';
import { RecordingNote } from './RecordingNote';
import { RunningWalkFigures, type WalkWithReactions } from './WalkFigures';
import { WalkReactions } from './WalkReactions';

export function RunningWalk({ walk, reactions }: WalkWithReactions) {
  const dog = useDog(walk.dogId);
  const { likelyCategories, openSheet, logCalm } = useLogReaction(dog);
  const timed = useTimedReaction(dog.id);
  const end = useEndWalk(walk);
  // Large text would leave the page no room, so then only "Reaction!" stays pinned.
  const largeText = useLargeText();

  const controls = (
    <Stack>
      {timed && <RecoveryTimer reaction={timed} />}
      {likelyCategories && <CalmButtons likely={likelyCategories} onPress={logCalm} />}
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
          style={{ marginRight: space.sm + 2 }}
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
      <WalkMap walk={walk} reactions={reactions} />
      <RecordingNote />
      <WalkReactions reactions={[...reactions].reverse()} />
    </Screen>
  );
}
