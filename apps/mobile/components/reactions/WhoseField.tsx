import { Choice, Labelled } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { t } from '@/lib/i18n';

export function WhoseField(props: { value: string; onChange: (dogId: string) => void }) {
  const dogs = useDogs();
  return (
    <Labelled label={t('reactions.dog')}>
      <Choice
        label={t('reactions.dog')}
        options={dogs.map(({ id }) => id)}
        labelOf={(dogId) => dogs.find(({ id }) => id === dogId)?.name ?? dogId}
        {...props}
      />
    </Labelled>
  );
}
