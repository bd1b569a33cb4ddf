import { finished, type Reaction } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { ReactionFields } from '@/components/reactions/ReactionFields';
import { BackButton } from '@/components/shell/BarButtons';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { Button, Card, Choice, Labelled, SaveButton, Screen, Text } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { useLeaveForm } from '@/hooks/navigation/use-leave-form';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { useReactionForm } from '@/hooks/reactions/use-reaction-form';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { formatPosition } from '@/lib/i18n/format';

import type { ScreenProps } from './screens';

function ReactionEditor({ reaction }: { reaction: Reaction }) {
  const { goBack } = useNavigation();
  const dogs = useDogs();
  const form = useReactionForm(reaction);
  const { change } = useReactionWrites();
  const leave = useLeaveForm(form.isDirty, goBack);
  const position = formatPosition(form.values);
  const save = useAction(
    async () => {
      if (!form.check()) return;
      await change(
        reaction.id,
        { ...form.changes, ...finished(form.values) },
        t('reactions.updated'),
      );
      goBack();
    },
    { inline: true },
  );

  return (
    <Screen
      title={t('reactions.editTitle')}
      leading={<BackButton onPress={leave} />}
      footer={<SaveButton onPress={save.run} failure={save.error} errors={form.errors} />}
    >
      <Card>
        <ReactionFields form={form} />
        {dogs.length > 1 && (
          <Labelled label={t('reactions.dog')}>
            <Choice
              label={t('reactions.dog')}
              options={dogs.map(({ id }) => id)}
              value={form.values.dogId}
              labelOf={(dogId) => dogs.find(({ id }) => id === dogId)?.name ?? dogId}
              onChange={(dogId) => form.set({ dogId })}
            />
          </Labelled>
        )}
        {position && (
          <Labelled label={t('reactions.location')}>
            <Text>{position}</Text>
            <Button
              variant="soft"
              small
              accent="high"
              label={t('reactions.removeLocation')}
              onPress={() => form.set({ lat: null, lng: null })}
            />
          </Labelled>
        )}
      </Card>
    </Screen>
  );
}

export function ReactionFormScreen({ route }: ScreenProps<'ReactionForm'>) {
  return (
    <RecordScreen query={useReaction(route.params.reactionId)}>
      {({ reaction }) => <ReactionEditor reaction={reaction} />}
    </RecordScreen>
  );
}
