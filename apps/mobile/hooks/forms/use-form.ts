import { useState } from 'react';
import type { z } from 'zod';

import { checkForm, type FieldErrors } from '@/lib/i18n/check-form';
import { noteRefusal } from '@/stores/refusal-store';

export interface Form<Values> {
  values: Values;
  errors: FieldErrors<Values>;
  /** The fields that differ from what the form opened with. */
  changes: Partial<Values>;
  isDirty: boolean;
  set(changes: Partial<Values>): void;
  /** The clean record, or undefined when a field is at fault. From then on, faults show as typed. */
  check(): Values | undefined;
}

/** A record being edited. `schemaAt` gives its rules at a moment, since some forbid the future. */
export function useForm<Values extends object>(
  initial: Values,
  schemaAt: (now: number) => z.ZodType<Values>,
): Form<Values> {
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [checkedAt, setCheckedAt] = useState<number | null>(null);

  const changed = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(opened[field as keyof Values]),
  );

  return {
    values,
    errors: checkedAt === null ? {} : checkForm(schemaAt(checkedAt), values).errors,
    changes: Object.fromEntries(changed) as Partial<Values>,
    isDirty: changed.length > 0,
    set(changes) {
      setValues((current) => ({ ...current, ...changes }));
      if (checkedAt !== null) setCheckedAt(Date.now());
    },
    check() {
      const now = Date.now();
      const { record } = checkForm(schemaAt(now), values);
      if (record) return record;
      setCheckedAt(now);
      noteRefusal();
    },
  };
}
