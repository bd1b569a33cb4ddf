import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { ScoresToConfirm } from '@/components/home/ScoresToConfirm';
import { BackButton } from '@/components/shell/BarButtons';
import { Loaded, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { type CategoryData, type DetailData, isCatchingUp } from '@/hooks/insights/use-insights';

import { RangePage } from '../page/RangePage';
import { TooFew } from '../page/TooFew';
import { AdviceCard } from './AdviceCard';

interface Props<Page> {
  query: UseQueryResult<Page>;
  weeks: number;
  onWeeks: (weeks: number) => void;
  detail?: string;
  /** What stands above the range. */
  heading: (page: Page) => ReactNode;
  /** The cards, given enough logs. Without them, the page still has its advice. */
  children: (page: Page) => ReactNode;
}

const hasRanges = ({ state }: CategoryData | DetailData) =>
  state.kind === 'ready' || (state.kind === 'tooFewInRange' && state.everLogged);

/** The page of a trigger, or of one of its details. */
export function TriggerScreen<Page extends CategoryData | DetailData>(props: Props<Page>) {
  const { query, weeks, onWeeks, detail, heading, children } = props;
  const dog = useActiveDog();
  return (
    <Screen scrolls={false} leading={<BackButton />} trailing={<DogSwitcher />}>
      <Loaded query={query}>
        {(page) => (
          <RangePage
            key={dog.id}
            weeks={hasRanges(page) ? weeks : undefined}
            onWeeks={onWeeks}
            above={
              <>
                {heading(page)}
                {page.total.presets > 0 && <ScoresToConfirm />}
              </>
            }
          >
            {page.state.kind === 'ready' ? (
              children(page)
            ) : (
              <>
                <AdviceCard category={page.category} detail={detail} />
                {!isCatchingUp(query) && <TooFew {...page} onWeeks={onWeeks} />}
              </>
            )}
          </RangePage>
        )}
      </Loaded>
    </Screen>
  );
}
