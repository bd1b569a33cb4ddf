import {
  CATEGORIES,
  distinctDetails,
  knownCategories,
  ownTriggerSchema,
  writeKnownTrigger,
} from '@rdt/core';

import { Button, Choice, Dialog, Field, Labelled } from '@/components/ui';
import { useForm } from '@/hooks/forms/use-form';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';

interface Props {
  entries: string[];
  onChange: (entries: string[]) => void;
  onClose: () => void;
}

export function OwnTriggerDialog({ entries, onChange, onClose }: Props) {
  const category = knownCategories(entries).pop() ?? 'other';
  const form = useForm({ category, detail: '' }, () => ownTriggerSchema);

  function add() {
    const trigger = form.check();
    if (!trigger) return;
    onChange(distinctDetails([...entries, writeKnownTrigger(trigger)]));
    onClose();
  }

  return (
    <Dialog title={t('dogs.triggers.addOwn')} onClose={onClose}>
      <Field
        label={t('dogs.triggers.own')}
        placeholder={t('dogs.triggers.ownPlaceholder')}
        value={form.values.detail}
        error={form.errors.detail}
        onChangeText={(detail) => form.set({ detail })}
        onSubmitEditing={add}
        autoFocus
      />
      <Labelled label={t('dogs.triggers.under')}>
        <Choice
          label={t('dogs.triggers.under')}
          options={CATEGORIES}
          value={form.values.category}
          labelOf={formatCategory}
          onChange={(option) => form.set({ category: option })}
        />
      </Labelled>
      <Button label={t('dogs.triggers.confirmAdd')} onPress={add} />
    </Dialog>
  );
}
