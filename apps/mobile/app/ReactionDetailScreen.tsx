import { isUnfinished, type Reaction, type RecoveryGuidance, scoreBand } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { ReactionFacts } from '@/components/reactions/ReactionFacts';
import { RecoveryButton } from '@/components/reactions/RecoveryButton';
import { firstAdvice, ReactionTips } from '@/components/reactions/Tips';
import { BackButton } from '@/components/shell/BarButtons';
import { RecordScreen } from '@/components/shell/RecordScreen';
import {
  Button,
  ButtonPair,
  Card,
  FollowUpContext,
  NoteCard,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { formatCategory, formatScoreMeaning } from '@/lib/i18n/format';

import type { ScreenProps } from './screens';

function ReactionDetail({
  reaction,
  guidance,
}: {
  reaction: Reaction;
  guidance: RecoveryGuidance | null;
}) {
  const navigation = useNavigation();
  const { id, score, triggerCategory: category } = reaction;
  const { name } = useDogById(reaction.dogId);
  const writes = useReactionWrites();
  const remove = useAction(() => writes.remove(id, navigation.goBack));
  const finish = useAction(() => writes.finish(reaction));

  return (
    <Screen
      title={formatCategory(category)}
      leading={<BackButton />}
      footer={
        <ButtonPair>
          <Button variant="soft" accent="high" label={t('common.delete')} onPress={remove.run} />
          <Button
            label={t('common.edit')}
            onPress={() => navigation.navigate('ReactionForm', { reactionId: id })}
          />
        </ButtonPair>
      }
    >
      <Card>
        <Stack gap="none">
          <Text variant="heading" tone={scoreBand(score)}>
            {t('vocabulary.scoreOf', { score })}
          </Text>
          <Text>{formatScoreMeaning(score)}</Text>
        </Stack>
        {isUnfinished(reaction) && (
          <>
            <Text variant="footnote" tone="secondary">
              {t(
                reaction.scoreSource === 'preset'
                  ? 'reactions.unfinished.preset'
                  : 'reactions.unfinished.pending',
              )}
            </Text>
            <Button
              variant="soft"
              small
              label={t('reactions.unfinished.confirm')}
              onPress={finish.run}
            />
          </>
        )}
      </Card>
      <ReactionFacts reaction={reaction} />
      <NoteCard title={t('reactions.note')} text={reaction.note} />
      {reaction.scoreSource !== 'calmTap' || guidance ? (
        <Section title={t('reactions.recovery.title')}>
          <Card>
            {guidance ? (
              <ReactionTips name={name} category={category} guidance={guidance} />
            ) : (
              <Text variant="detail">{firstAdvice(category)}</Text>
            )}
            <RecoveryButton reaction={reaction} />
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}

/** The screen shows the guidance itself, so a notice need not lie over it with the same. */
const noFollowUp = () => null;

export function ReactionDetailScreen({ route }: ScreenProps<'ReactionDetail'>) {
  return (
    <RecordScreen query={useReaction(route.params.reactionId)}>
      {(found) => (
        <FollowUpContext value={noFollowUp}>
          <ReactionDetail {...found} />
        </FollowUpContext>
      )}
    </RecordScreen>
  );
}
