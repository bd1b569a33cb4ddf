import { finished, type Reaction } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PracticeToggle } from '@/components/reactions/PracticeToggle';
import { MainFields, OptionalFields } from '@/components/reactions/ReactionFields';
import { WhenField, wholeMinute } from '@/components/reactions/WhenField';
import { WhoseField } from '@/components/reactions/WhoseField';
import { FormScreen } from '@/components/shell/FormScreen';
import { RecordScreen } from '@/components/shell/RecordScreen';
import { Button, Card, Stack, Text } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { editSlot, useEditor } from '@/hooks/forms/use-editor';
import { useReaction } from '@/hooks/reactions/use-reaction';
import { NOWHERE, useReactionForm } from '@/hooks/reactions/use-reaction-form';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { t } from '@/lib/i18n';

import type { ScreenProps } from './screens';

function ReactionEditor({ reaction }: { reaction: Reaction }) {
  const { goBack } = useNavigation();
  const dogs = useDogs();
  const form = useReactionForm(reaction);
  const { values, errors, set, wasAhead, losesPosition } = form;
  const [openedAt] = useState(() => wholeMinute(Date.now()));
  const { change } = useReactionWrites();
  const editor = useEditor(form, editSlot('reaction', reaction), async () => {
    const changes = { ...form.changes, ...finished(values), ...(losesPosition && NOWHERE) };
    await change(reaction.id, changes, t('reactions.updated'));
    goBack();
  });

  const isPlaced = values.lat !== null;
  const setting = (
    <Card>
      <WhenField
        value={values.occurredAt}
        now={wasAhead ? openedAt : undefined}
        error={errors.occurredAt}
        onChange={(occurredAt) => set({ occurredAt })}
      />
      {isPlaced && losesPosition && (
        <Text variant="footnote" tone="secondary">
          {t('reactions.locationGoes')}
        </Text>
      )}
      {dogs.length > 1 && <WhoseField value={values.dogId} onChange={(dogId) => set({ dogId })} />}
      <Stack gap="none">
        <PracticeToggle form={form} />
        <Text variant="footnote" tone="secondary">
          {t('reactions.practiceMeaning')}
        </Text>
      </Stack>
      {isPlaced && !losesPosition && (
        <Button
          variant="soft"
          small
          accent="high"
          label={t('reactions.removeLocation')}
          onPress={() => set(NOWHERE)}
        />
      )}
    </Card>
  );

  const isCalmMoment = reaction.scoreSource === 'calmTap';
  return (
    <FormScreen
      title={t(isCalmMoment ? 'reactions.editCalmTitle' : 'reactions.editTitle')}
      editor={editor}
    >
      {wasAhead && setting}
      <Card>
        <MainFields form={form} />
        <OptionalFields form={form} />
      </Card>
      {!wasAhead && setting}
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
