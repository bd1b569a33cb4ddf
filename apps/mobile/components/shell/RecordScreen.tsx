import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { Loaded, Screen } from '@/components/ui';

import { BackButton } from './BarButtons';

interface Props<Data> {
  query: UseQueryResult<Data | null>;
  /** Draws the whole screen. */
  children: (record: Data) => ReactNode;
}

/** The screen of one record. Once the record has been deleted, the way back skips it. */
export function RecordScreen<Data>({ query, children }: Props<Data>) {
  const navigation = useNavigation();
  // A form must not open on a copy from before the last write.
  const isCurrent = query.isFetchedAfterMount || !query.isStale;
  const isGone = isCurrent && query.data === null;
  useEffect(() => {
    if (isGone && navigation.isFocused()) navigation.goBack();
  }, [isGone, navigation]);

  if (query.data && isCurrent) return children(query.data);
  return (
    <Screen leading={<BackButton />}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
