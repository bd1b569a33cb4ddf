import {
  isDatedAhead,
  isUnfinished,
  MINUTE,
  type Reaction,
  type RecoveryGuidance,
  scoreBand,
  snapOrBite,
} from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { ReactionGuidance } from '@/components/guidance/ReactionGuidance';
import { renderQuestionOnly } from '@/components/reactions/FollowUp';
import { ReactionFacts } from '@/components/reactions/ReactionFacts';
import { RecoveryButton } from '@/components/reactions/RecoveryButton';
import { BackButton } from '@/components/shell/BarButtons';
import { RecordScreen } from '@/components/shell/RecordScreen';
import {
  Badge,
  Button,
  ButtonPair,
  Card,
  FollowUpContext,
  Inline,
  NoteCard,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useNow } from '@/hooks/time/use-clock';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { formatCategory, formatRecovery, formatScoreMeaning } from '@/lib/i18n/format';

import type { ScreenProps } from './screens';

/** Something that the log still needs, and the button that sees to it. */
function Prompt({ text, ...button }: { text: string; label: string; onPress: () => void }) {
  return (
    <>
      <Text variant="detail" tone="secondary">
        {text}
      </Text>
      <Button variant="soft" small {...button} />
    </>
  );
}

function ScoreCard({ reaction, onEdit }: { reaction: Reaction; onEdit: () => void }) {
  const { score, scoreSource, isPractice, recoveryMinutes } = reaction;
  const now = useNow(MINUTE);
  const finish = useAction(useReactionWrites().finish);
  const isPreset = scoreSource === 'preset';
  return (
    <Card>
      <Stack gap="hair">
        <Inline wrap>
          <Text variant="heading" tone={scoreBand(score)}>
            {t('vocabulary.scoreOf', { score })}
          </Text>
          {scoreSource === 'calmTap' && <Badge label={t('reactions.calmMoment')} accent="calm" />}
          {isPractice && <Badge label={t('reactions.practice')} accent="tint" />}
        </Inline>
        <Text>{formatScoreMeaning(score)}</Text>
        {recoveryMinutes !== null && (
          <Text tone="secondary">
            {t('reactions.recovery.took', { recovery: formatRecovery(recoveryMinutes) })}
          </Text>
        )}
      </Stack>
      {isDatedAhead(reaction, now) ? (
        <Prompt
          text={t('reactions.when.ahead')}
          label={t('reactions.when.correct')}
          onPress={onEdit}
        />
      ) : (
        isUnfinished(reaction) && (
          <Prompt
            text={t(`reactions.unfinished.${isPreset ? 'preset' : 'pending'}`)}
            label={t('reactions.unfinished.confirm')}
            onPress={() => finish.run(reaction)}
          />
        )
      )}
    </Card>
  );
}

function ReactionDetail(found: { reaction: Reaction; guidance: RecoveryGuidance | null }) {
  const navigation = useNavigation();
  const { reaction } = found;
  const writes = useReactionWrites();
  const remove = useAction(() => writes.remove(reaction.id, navigation.goBack));
  const edit = () => navigation.navigate('ReactionForm', { reactionId: reaction.id });

  const isUrgent = snapOrBite(reaction.behaviours) !== null;
  const guidance = (
    <ReactionGuidance {...found}>
      <RecoveryButton reaction={reaction} />
    </ReactionGuidance>
  );
  return (
    <Screen
      title={formatCategory(reaction.triggerCategory)}
      leading={<BackButton />}
      footer={
        <ButtonPair>
          <Button variant="soft" accent="high" label={t('common.delete')} onPress={remove.run} />
          <Button label={t('common.edit')} onPress={edit} />
        </ButtonPair>
      }
    >
      <ScoreCard reaction={reaction} onEdit={edit} />
      {isUrgent && guidance}
      <ReactionFacts reaction={reaction} />
      <NoteCard title={t('reactions.note')} text={reaction.note} />
      {!isUrgent && guidance}
    </Screen>
  );
}

export function ReactionDetailScreen({ route }: ScreenProps<'ReactionDetail'>) {
  return (
    <RecordScreen query={useReaction(route.params.reactionId)}>
      {(found) => (
        <FollowUpContext value={renderQuestionOnly}>
          <ReactionDetail {...found} />
        </FollowUpContext>
      )}
    </RecordScreen>
  );
}
