import type { Day } from '@rdt/core';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { DrilldownHeader } from '@/components/insights/page/DrilldownHeader';
import { ReactionRow } from '@/components/reactions/ReactionRow';
import { BackButton } from '@/components/shell/BarButtons';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useDrilldown } from '@/hooks/insights/use-drilldown';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';

import type { ScreenParams, ScreenProps } from './screens';

type Props = ScreenParams['Drilldown'] & { dogId: string; today: Day };

function Logs({ dogId, today, title, selection, behaviour }: Props) {
  const { totals, pages } = useDrilldown(dogId, today, selection, behaviour);
  return (
    <PagedList
      pages={pages}
      keyOf={({ id }) => id}
      renderEntry={(reaction) => <ReactionRow reaction={reaction} dated />}
      header={<DrilldownHeader title={title} totals={totals} />}
      empty={<EmptyState icon="magnify" message={t('insights.drilldown.empty')} />}
    />
  );
}

export function DrilldownScreen({ route }: ScreenProps<'Drilldown'>) {
  const dogId = useActiveDog().id;
  const today = useToday();
  return (
    <Screen scrolls={false} leading={<BackButton />} trailing={<DogSwitcher />}>
      <Logs key={`${dogId} ${today}`} {...{ dogId, today }} {...route.params} />
    </Screen>
  );
}
