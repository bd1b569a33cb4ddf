import { CATEGORIES, type LogFilter, logFilterSchema, MAX_SEARCH_LENGTH } from '@rdt/core';
import { useState } from 'react';

import { Button, Choice, DateField, Dialog, Field, Labelled } from '@/components/ui';
import { t } from '@/lib/i18n';
import { checkForm } from '@/lib/i18n/check-form';
import { formatCategory } from '@/lib/i18n/format';
import { noteRefusal } from '@/stores/refusal-store';

import { ScoreRangeField } from './ScoreRangeField';

export interface FilterProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

const ANY = 'any';

export function FilterDialog({ filter, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const [draft, setDraft] = useState(filter);
  const set = (changes: Partial<LogFilter>) => setDraft({ ...draft, ...changes });
  const { record, errors } = checkForm(logFilterSchema, draft);

  function apply() {
    if (!record) return noteRefusal();
    onClose();
    onChange(record);
  }

  return (
    <Dialog
      title={t('history.filter.title')}
      onClose={onClose}
      action={<Button label={t('history.filter.apply')} onPress={apply} />}
    >
      <Field
        label={t('history.filter.text')}
        value={draft.text}
        error={errors.text}
        onChangeText={(text) => set({ text })}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={apply}
      />
      <Labelled label={t('history.filter.category')}>
        <Choice
          grow
          label={t('history.filter.category')}
          options={[ANY, ...CATEGORIES]}
          value={draft.category ?? ANY}
          labelOf={(option) =>
            option === ANY ? t('history.filter.anyCategory') : formatCategory(option)
          }
          onChange={(option) => set({ category: option === ANY ? null : option })}
        />
      </Labelled>
      <ScoreRangeField value={draft.scores} onChange={(scores) => set({ scores })} />
      <DateField
        label={t('history.filter.from')}
        value={draft.from}
        error={errors.from}
        onChange={(from) => set({ from })}
      />
      <DateField
        label={t('history.filter.to')}
        value={draft.to}
        error={errors.to}
        onChange={(to) => set({ to })}
      />
    </Dialog>
  );
}
