import { FormScreen } from '@/components/shell/FormScreen';
import { Text } from '@/components/ui';
import { StartAndLength } from '@/components/walks/TimeFields';
import { NoteFields, RatingFields } from '@/components/walks/WalkFields';
import { WalkReactions } from '@/components/walks/WalkReactions';
import { useActiveDog, useDogs } from '@/hooks/dogs/use-dogs';
import { usePastWalkEditor } from '@/hooks/walks/use-walk-editor';
import { useReactionsDuring } from '@/hooks/walks/use-walks';
import { t } from '@/lib/i18n';

export function PastWalkScreen() {
  const dog = useActiveDog();
  const { form, editor } = usePastWalkEditor(dog.id);
  const reactions = useReactionsDuring(form.values);
  const hasSeveralDogs = useDogs().length > 1;
  return (
    <FormScreen title={t('walks.pastWalk')} editor={editor}>
      {hasSeveralDogs && <Text tone="secondary">{t('walks.withDog', { name: dog.name })}</Text>}
      <StartAndLength form={form} />
      <WalkReactions reactions={reactions} addsTo={form.values} />
      <RatingFields title={t('walks.howItWent')} value={form.values} onChange={form.set} />
      <NoteFields form={form} />
    </FormScreen>
  );
}
