import type { Rule } from '@rdt/core';
import type { z } from 'zod';

import { t } from '.';

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return t(`errors.field.${issue.params?.rule as Rule}`);
  if (issue.code === 'too_small' && issue.origin === 'string') return t('errors.field.required');
  if (issue.code !== 'too_big' || issue.origin === 'number') return t('errors.field.invalid');
  const limit = { max: Number(issue.maximum) };
  return t(issue.origin === 'array' ? 'errors.field.tooMany' : 'errors.field.tooLong', limit);
}

export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

/** Checks a form against its record's schema, and words each fault for the field that has it. */
export function checkForm<Values>(schema: z.ZodType<Values>, values: unknown) {
  const result = schema.safeParse(values);
  const errors: FieldErrors<Values> = {};
  for (const issue of result.error?.issues ?? []) {
    errors[issue.path[0] as keyof Values] ??= describeIssue(issue);
  }
  return { record: result.data, errors };
}
