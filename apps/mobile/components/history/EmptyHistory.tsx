import { NO_FILTER } from '@rdt/core';

import type { FilterProps } from '@/components/filters/FilterDialog';
import { Button, EmptyState, Loaded } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useHasLogs } from '@/hooks/history/use-history';
import { useNewReaction } from '@/hooks/reactions/use-new-reaction';
import { t } from '@/lib/i18n';

function NoLogs() {
  const dog = useActiveDog();
  const { openSheet } = useNewReaction(dog);
  return (
    <EmptyState
      icon="history"
      message={t('history.empty')}
      hint={t('history.emptyHint', { name: dog.name })}
    >
      <Button label={t('reactions.log')} onPress={openSheet} />
    </EmptyState>
  );
}

export function EmptyHistory({ onChange }: Pick<FilterProps, 'onChange'>) {
  const query = useHasLogs(useActiveDog().id);
  if (query.isFetching) return null;
  return (
    <Loaded query={query}>
      {(hasLogs) =>
        hasLogs ? (
          <EmptyState icon="filter-variant" message={t('history.filter.noMatches')}>
            <Button
              variant="soft"
              label={t('history.showAll')}
              onPress={() => onChange(NO_FILTER)}
            />
          </EmptyState>
        ) : (
          <NoLogs />
        )
      }
    </Loaded>
  );
}
