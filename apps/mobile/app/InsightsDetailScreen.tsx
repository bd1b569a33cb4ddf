import { DEFAULT_INSIGHT_RANGE } from '@rdt/core';
import { useState } from 'react';

import { PageTitle } from '@/components/insights/page/PageTitle';
import { DetailCards } from '@/components/insights/triggers/TriggerCards';
import { TriggerScreen } from '@/components/insights/triggers/TriggerScreen';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useDetailInsights } from '@/hooks/insights/use-insights';
import { formatCategory } from '@/lib/i18n/format';

import type { ScreenProps } from './screens';

export function InsightsDetailScreen({ route }: ScreenProps<'TriggerDetail'>) {
  const { category, detail } = route.params;
  const [weeks, setWeeks] = useState(route.params.weeks ?? DEFAULT_INSIGHT_RANGE);
  const query = useDetailInsights(useActiveDog().id, category, detail, weeks);
  return (
    <TriggerScreen
      {...{ query, weeks, detail }}
      onWeeks={setWeeks}
      heading={() => <PageTitle scope={formatCategory(category)}>{detail}</PageTitle>}
    >
      {(page) => <DetailCards page={page} detail={detail} />}
    </TriggerScreen>
  );
}
