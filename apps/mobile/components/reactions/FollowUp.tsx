import { type Distance, type Reaction, snapOrBite } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { GuidanceLine } from '@/components/guidance/GuidanceLine';
import { Stack, Text } from '@/components/ui';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import type { FollowUp } from '@/stores/notice-store';
import { space } from '@/theme';

import { DistanceChips } from './DistanceChips';
import { LateEntryQuestion } from './RecoveryQuestion';

function HowClose({ reaction }: { reaction: Reaction }) {
  const { setDistance } = useReactionWrites();
  const answer = useAction((distance: Distance) => setDistance(reaction.id, distance));
  return (
    <Stack gap="xs">
      <Text variant="footnote" tone="secondary">
        {t('reactions.howClose')}
      </Text>
      <DistanceChips value={reaction.distanceBand} onChange={answer.run} />
    </Stack>
  );
}

const QUESTIONS = { distance: HowClose, recovery: LateEntryQuestion };

function FollowUpBody({ reactionId, kind }: FollowUp) {
  const found = useReaction(reactionId).data;
  if (!found) return null;
  if (kind === 'guidance') return <GuidanceLine {...found} />;
  const Question = QUESTIONS[kind];
  return (
    <>
      {/* What to do after a snap or bite does not wait for an answer. */}
      {snapOrBite(found.reaction.behaviours) && <GuidanceLine {...found} />}
      <Stack style={styles.question}>
        <Question reaction={found.reaction} />
      </Stack>
    </>
  );
}

export const renderFollowUp = (followUp: FollowUp) => <FollowUpBody {...followUp} />;

/** For a screen that shows the guidance itself. */
export const renderQuestionOnly = (followUp: FollowUp) =>
  followUp.kind !== 'guidance' && renderFollowUp(followUp);

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
