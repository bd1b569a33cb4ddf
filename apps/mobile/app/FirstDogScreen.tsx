import { StepLabel } from '@/components/auth/StepLabel';
import { DogFields } from '@/components/dogs/DogFields';
import { AccountLinks } from '@/components/settings/AccountLinks';
import { Button, SaveButton, Screen } from '@/components/ui';
import { useRestore } from '@/hooks/backup/use-restore';
import { useDogForm } from '@/hooks/dogs/use-dog-form';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';

/** Shown whenever the account has no dog. */
export function FirstDogScreen() {
  const { form, editor } = useDogForm(null);
  const { save } = editor;
  const restore = useRestore();
  // Large text leaves no room for the link beside the step's label.
  const largeText = useLargeText();
  const restoreLink = (
    <Button variant="plain" small label={t('settings.restore.action')} onPress={restore} />
  );
  return (
    <Screen
      title={t('dogs.firstTitle')}
      leading={largeText ? null : restoreLink}
      trailing={<StepLabel step={3} />}
      footer={<SaveButton onPress={save.run} failure={save.error} errors={form.errors} />}
    >
      {largeText && restoreLink}
      <DogFields form={form} />
      <AccountLinks />
    </Screen>
  );
}
