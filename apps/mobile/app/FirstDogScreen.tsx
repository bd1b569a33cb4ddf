import { StepLabel } from '@/components/auth/StepLabel';
import { DogFields } from '@/components/dogs/DogFields';
import { SaveButton, Screen } from '@/components/ui';
import { useDogForm } from '@/hooks/use-dog-form';
import { t } from '@/lib/i18n';

/** Shown whenever the account has no dog. */
export function FirstDogScreen() {
  const { form, save } = useDogForm(null);
  return (
    <Screen
      title={t('dogs.firstTitle')}
      trailing={<StepLabel step={3} />}
      footer={<SaveButton onPress={save.run} failure={save.error} errors={form.errors} />}
    >
      <DogFields form={form} />
    </Screen>
  );
}
