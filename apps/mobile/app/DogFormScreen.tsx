import { useNavigation } from '@react-navigation/native';

import { DogFields } from '@/components/dogs/DogFields';
import { BackButton } from '@/components/shell/BarButtons';
import { Button, SaveButton, Screen } from '@/components/ui';
import { useDogForm } from '@/hooks/dogs/use-dog-form';
import { useDogRemoval } from '@/hooks/dogs/use-dog-removal';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { useLeaveForm } from '@/hooks/navigation/use-leave-form';
import { t } from '@/lib/i18n';

import type { ScreenProps } from './screens';

export function DogFormScreen({ route }: ScreenProps<'DogForm'>) {
  const { goBack } = useNavigation();
  const dog = useDogs().find(({ id }) => id === route.params.dogId) ?? null;
  const { form, save } = useDogForm(dog, goBack);
  const leave = useLeaveForm(form.isDirty, goBack);
  const remove = useDogRemoval(goBack);
  return (
    <Screen
      title={dog ? t('dogs.editTitle', { name: dog.name }) : t('dogs.newTitle')}
      leading={<BackButton onPress={leave} />}
      footer={<SaveButton onPress={save.run} failure={save.error} errors={form.errors} />}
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
    </Screen>
  );
}
