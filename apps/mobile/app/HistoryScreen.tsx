import { filterOfDay, isFiltered, type LogFilter } from '@rdt/core';
import type { DrawerScreenProps } from '@react-navigation/drawer';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { FilterInForce } from '@/components/filters/FilterInForce';
import { HistoryList } from '@/components/history/HistoryList';
import { BackButton, MenuButton } from '@/components/shell/BarButtons';
import { Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useToday } from '@/hooks/time/use-clock';
import { setFilter, useFilterStore } from '@/stores/filter-store';

import type { ScreenParams } from './screens';

export function HistoryScreen({
  route: { params },
  navigation,
}: DrawerScreenProps<ScreenParams, 'History'>) {
  const chosen = useFilterStore();
  // The day lasts for this visit only, so it never enters the shared filter by itself.
  const filter = params ? filterOfDay(params.day) : chosen;
  const dogId = useActiveDog().id;
  const today = useToday();

  function change(next: LogFilter) {
    setFilter(next);
    if (params) navigation.replaceParams(undefined);
  }

  return (
    <Screen
      scrolls={false}
      leading={params ? <BackButton /> : <MenuButton />}
      trailing={<DogSwitcher />}
      footer={isFiltered(filter) && <FilterInForce filter={filter} onChange={change} />}
    >
      <HistoryList
        key={JSON.stringify([dogId, filter, today])}
        dogId={dogId}
        filter={filter}
        onChange={change}
      />
    </Screen>
  );
}
