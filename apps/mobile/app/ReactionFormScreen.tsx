import { finished, type Reaction } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { ReactionFields } from '@/components/reactions/ReactionFields';
import { FormScreen } from '@/components/shell/FormScreen';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { Button, Card, Choice, Labelled, Text } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { editSlot, useEditor } from '@/hooks/forms/use-editor';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { useReactionForm } from '@/hooks/reactions/use-reaction-form';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { t } from '@/lib/i18n';
import { formatPosition } from '@/lib/i18n/format';

import type { ScreenProps } from './screens';

function ReactionEditor({ reaction }: { reaction: Reaction }) {
  const { goBack } = useNavigation();
  const dogs = useDogs();
  const form = useReactionForm(reaction);
  const { change } = useReactionWrites();
  const position = formatPosition(form.values);
  const editor = useEditor(form, editSlot('reaction', reaction), async () => {
    await change(
      reaction.id,
      { ...form.changes, ...finished(form.values) },
      t('reactions.updated'),
    );
    goBack();
  });

  return (
    <FormScreen title={t('reactions.editTitle')} editor={editor}>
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
    </FormScreen>
  );
}

export function ReactionFormScreen({ route }: ScreenProps<'ReactionForm'>) {
  return (
    <RecordScreen query={useReaction(route.params.reactionId)}>
      {({ reaction }) => <ReactionEditor reaction={reaction} />}
    </RecordScreen>
  );
}
