import { useNavigation } from '@react-navigation/native';

import { DogFields } from '@/components/dogs/DogFields';
import { FormScreen } from '@/components/shell/FormScreen';
import { Button } from '@/components/ui';
import { useDogForm } from '@/hooks/dogs/use-dog-form';
import { useDogRemoval } from '@/hooks/dogs/use-dog-removal';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { t } from '@/lib/i18n';

import type { ScreenProps } from './screens';

export function DogFormScreen({ route }: ScreenProps<'DogForm'>) {
  const { goBack } = useNavigation();
  const dog = useDogs().find(({ id }) => id === route.params.dogId) ?? null;
  const { form, editor } = useDogForm(dog, goBack);
  const remove = useDogRemoval(goBack);
  return (
    <FormScreen
      title={dog ? t('dogs.editTitle', { name: dog.name }) : t('dogs.newTitle')}
      editor={editor}
    >
      <DogFields form={form} />
      {dog && (
        <Button
          variant="soft"
          accent="high"
          label={t('common.delete')}
          onPress={() => remove(dog)}
        />
      )}
    </FormScreen>
  );
}
