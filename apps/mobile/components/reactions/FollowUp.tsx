import { type Distance, type Reaction } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Stack, Text } from '@/components/ui';
import { useDbWrite } from '@/hooks/data/use-db';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { useAction } from '@/hooks/ui/use-action';
import { updateReaction } from '@/lib/db/reactions';
import { t } from '@/lib/i18n';
import { phoneStamp } from '@/lib/time/phone-clock';
import type { FollowUp } from '@/stores/notice-store';
import { space } from '@/theme';

import { DistanceChips } from './DistanceChips';
import { RecoveryButton } from './RecoveryButton';
import { ReactionTips } from './Tips';

function HowClose({ reaction }: { reaction: Reaction }) {
  const write = useDbWrite();
  const answer = useAction((distanceBand: Distance) =>
    write((db) => updateReaction(db, reaction.id, { distanceBand }, phoneStamp())),
  );
  return (
    <Stack gap="xs" style={styles.body}>
      <Text variant="footnote" tone="secondary">
        {t('reactions.howClose')}
      </Text>
      <DistanceChips value={reaction.distanceBand} onChange={answer.run} />
    </Stack>
  );
}

function FollowUpBody({ reactionId, kind }: FollowUp) {
  const { reaction, guidance } = useReaction(reactionId).data ?? {};
  const { name } = useDogById(reaction?.dogId ?? null);
  if (!reaction) return null;
  if (kind === 'distance') return <HowClose reaction={reaction} />;
  return (
    <Stack gap="md" style={styles.body}>
      {guidance && (
        <ReactionTips name={name} category={reaction.triggerCategory} guidance={guidance} />
      )}
      <RecoveryButton reaction={reaction} />
    </Stack>
  );
}

export const renderFollowUp = (followUp: FollowUp) => <FollowUpBody {...followUp} />;

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.md, paddingBottom: space.md },
});
