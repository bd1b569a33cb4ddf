import { isFiltered } from '@rdt/core';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { FilterInForce } from '@/components/filters/FilterInForce';
import { FilterTitle } from '@/components/filters/FilterTitle';
import { LocationNote } from '@/components/map/LocationNote';
import { MapLegend } from '@/components/map/MapLegend';
import { PinMap } from '@/components/map/PinMap';
import { MenuButton } from '@/components/shell/BarButtons';
import { EmptyState, Loaded, Screen, Text } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { usePins } from '@/hooks/map/use-pins';
import { t } from '@/lib/i18n';
import { setFilter, useFilterStore } from '@/stores/filter-store';

export function MapScreen() {
  const filter = useFilterStore();
  const dogId = useActiveDog().id;
  const query = usePins(dogId, filter);
  const filtered = isFiltered(filter);

  const empty = filtered ? (
    <EmptyState icon="filter-variant" message={t('map.noMatches')} />
  ) : (
    <EmptyState icon="map-marker" message={t('map.empty')} hint={t('map.emptyHint')} />
  );
  return (
    <Screen
      leading={<MenuButton />}
      trailing={<DogSwitcher />}
      footer={filtered && <FilterInForce filter={filter} onChange={setFilter} />}
    >
      <FilterTitle title={t('menu.Map')} filter={filter} onChange={setFilter} />
      <Loaded query={query}>
        {({ pins, unlocated }) => (
          <>
            <PinMap key={JSON.stringify([dogId, filter])} pins={pins} />
            {pins.length > 0 && <MapLegend />}
            {pins.length === 0 && !query.isFetching && empty}
            {unlocated > 0 && (
              <Text variant="detail" tone="secondary" centered>
                {t('map.unlocated', { total: unlocated })}
              </Text>
            )}
            <LocationNote />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
