import { countedDay, isFiltered } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { FilterProps } from '@/components/filters/FilterDialog';
import { FilterTitle } from '@/components/filters/FilterTitle';
import { Button, Inline, PagedList, Stack } from '@/components/ui';
import { type HistoryEntry, useHistory } from '@/hooks/history/use-history';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatDay } from '@/lib/i18n/format';

import { EmptyHistory } from './EmptyHistory';
import { HistoryRow } from './HistoryRow';

const FUTURE = Infinity;

const renderEntry = (entry: HistoryEntry) => <HistoryRow entry={entry} />;

function AddButtons() {
  const navigation = useNavigation();
  const look = { small: true, variant: 'soft', style: styles.add } as const;
  return (
    <Inline wrap>
      <Button
        {...look}
        label={t('walks.pastWalk')}
        onPress={() => navigation.navigate('PastWalk')}
      />
      <Button
        {...look}
        label={t('events.add')}
        onPress={() => navigation.navigate('EventForm', { eventId: null })}
      />
    </Inline>
  );
}

export function HistoryList({ dogId, filter, onChange }: FilterProps & { dogId: string }) {
  const today = useToday();
  return (
    <PagedList
      pages={useHistory(dogId, filter)}
      keyOf={({ kind, id }) => `${kind} ${id}`}
      renderEntry={renderEntry}
      sections={{
        of: ({ day, isFuture }) => (isFuture ? FUTURE : countedDay(day, { today })),
        title: (day) => (day === FUTURE ? t('history.future.title') : formatDay(day, today)),
      }}
      header={
        <Stack gap="md">
          <FilterTitle title={t('menu.History')} filter={filter} onChange={onChange} />
          {!isFiltered(filter) && <AddButtons />}
        </Stack>
      }
      empty={<EmptyHistory onChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
