import type { ReactNode } from 'react';

import { t } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A failed read is never taken for an empty log. Reads are too quick to need a spinner. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.error) {
    return (
      <EmptyState icon="alert" message={t('errors.cannotLoad')} hint={describeError(query.error)}>
        <Button variant="soft" label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.data === undefined ? null : children(query.data);
}
