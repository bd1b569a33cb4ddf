import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState, Loaded, Screen } from '@/components/ui';
import { t } from '@/lib/i18n';

import { BackButton } from './BarButtons';

interface Props<Data> {
  query: UseQueryResult<Data | null>;
  /** Draws the whole screen. */
  children: (record: Data) => ReactNode;
}

/** The screen of one record, or a way back if it cannot be read or has been deleted meanwhile. */
export function RecordScreen<Data>({ query, children }: Props<Data>) {
  // A form must not open on a copy from before the last write.
  const isCurrent = query.isFetchedAfterMount || !query.isStale;
  if (query.data && isCurrent) return children(query.data);
  return (
    <Screen leading={<BackButton />}>
      <Loaded query={query}>
        {(record) =>
          !record &&
          isCurrent && <EmptyState icon="delete" message={t('errors.failure.recordGone')} />
        }
      </Loaded>
    </Screen>
  );
}
