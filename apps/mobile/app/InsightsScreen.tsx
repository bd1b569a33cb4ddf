import { useState } from 'react';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { InsightsPage } from '@/components/insights/InsightsPage';
import { MenuButton } from '@/components/shell/BarButtons';
import { Loaded, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useProgress } from '@/hooks/insights/use-insights';

export function InsightsScreen() {
  const dog = useActiveDog();
  const [weeks, setWeeks] = useState<number | null>(null);
  const query = useProgress(dog.id);
  return (
    <Screen scrolls={false} leading={<MenuButton />} trailing={<DogSwitcher />}>
      <Loaded query={query}>
        {(progress) => (
          <InsightsPage key={dog.id} {...{ dog, progress, weeks }} onWeeks={setWeeks} />
        )}
      </Loaded>
    </Screen>
  );
}
