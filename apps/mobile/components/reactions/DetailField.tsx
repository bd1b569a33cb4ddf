import { distinctDetails, hasDetail, splitDetails, toggleDetail } from '@rdt/core';
import { useState } from 'react';

import { Chip, ChipGroup, Field } from '@/components/ui';
import { t } from '@/lib/i18n';

interface Props {
  value: string | null;
  suggestions: string[];
  error?: string;
  onChange: (value: string | null) => void;
}

/** The chips and the keyboard edit the same text. */
export function DetailField({ value, suggestions, error, onChange }: Props) {
  // Details that came along from another trigger are chips too, so that one tap takes them off.
  const [brought] = useState(() => splitDetails(value));
  return (
    <Field
      label={t('reactions.detail')}
      placeholder={t('reactions.detailPlaceholder')}
      value={value}
      error={error}
      onChangeText={onChange}
      shortcuts={
        <ChipGroup label={t('reactions.detailSuggestions')}>
          {distinctDetails([...suggestions, ...brought]).map((detail) => (
            <Chip
              key={detail}
              label={detail}
              selected={hasDetail(value, detail)}
              onPress={() => onChange(toggleDetail(value, detail))}
            />
          ))}
        </ChipGroup>
      }
    />
  );
}
