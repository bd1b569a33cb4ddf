import { type Dog, SEXES } from '@rdt/core';

import { Button, Card, Choice, DateField, Field, Inline, Labelled, Section } from '@/components/ui';
import { useLocker } from '@/hooks/account/use-locker';
import type { Form } from '@/hooks/forms/use-form';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { pickPhoto } from '@/lib/photos/pick-photo';

import { DogAvatar } from './DogAvatar';
import { KnownTriggersField } from './KnownTriggersField';

function PhotoField({ form }: { form: Form<Dog> }) {
  const { photos } = useLocker();
  const choose = useAction(async () => {
    const jpeg = await pickPhoto();
    if (jpeg) form.set({ photoUri: await photos.add(jpeg) });
  });
  return (
    <Inline wrap gap="xs">
      <DogAvatar dog={form.values} size={64} />
      <Button variant="plain" small label={t('dogs.choosePhoto')} onPress={choose.run} />
      {form.values.photoUri !== null && (
        <Button
          variant="plain"
          small
          accent="high"
          label={t('dogs.removePhoto')}
          onPress={() => form.set({ photoUri: null })}
        />
      )}
    </Inline>
  );
}

export function DogFields({ form }: { form: Form<Dog> }) {
  const { values, errors, set } = form;
  return (
    <>
      <Card>
        <Field
          label={t('dogs.name')}
          value={values.name}
          error={errors.name && (values.name.trim() ? errors.name : t('dogs.nameRequired'))}
          onChangeText={(name) => set({ name })}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
      <KnownTriggersField
        dogName={values.name.trim()}
        entries={values.knownTriggers}
        error={errors.knownTriggers}
        onChange={(knownTriggers) => set({ knownTriggers })}
      />
      <Section title={t('dogs.about')}>
        <Card>
          <PhotoField form={form} />
          <Field
            label={t('dogs.breed')}
            value={values.breed}
            error={errors.breed}
            onChangeText={(breed) => set({ breed })}
          />
          <DateField
            label={t('dogs.birthDate')}
            value={values.birthDate}
            error={errors.birthDate}
            onChange={(birthDate) => set({ birthDate })}
          />
          <Labelled label={t('dogs.sex')}>
            <Choice
              grow
              label={t('dogs.sex')}
              options={SEXES}
              value={values.sex}
              labelOf={(sex) => t(`dogs.sexes.${sex}`)}
              onChange={(sex) => set({ sex })}
            />
          </Labelled>
          <Field
            multiline
            label={t('dogs.thresholdNotes')}
            hint={t('dogs.thresholdHint')}
            placeholder={t('dogs.thresholdPlaceholder')}
            value={values.thresholdNotes}
            error={errors.thresholdNotes}
            onChangeText={(thresholdNotes) => set({ thresholdNotes })}
          />
        </Card>
      </Section>
    </>
  );
}
