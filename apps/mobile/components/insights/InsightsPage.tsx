import type { Dog, Progress } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { ScoresToConfirm } from '@/components/home/ScoresToConfirm';
import { AfterFirstFrame, Button, Loaded, Title } from '@/components/ui';
import {
  type InsightsData,
  isCatchingUp,
  useInsights,
  useLatestEventCards,
} from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';

import { TriggerChanges } from './change/TriggerChanges';
import { VerdictCard } from './change/VerdictCard';
import { DistanceRows } from './distance/Distances';
import { EventRows, EVENTS_TO_READ } from './events/EventRows';
import { HoursCard } from './HoursCard';
import { RangePage } from './page/RangePage';
import { TooFew } from './page/TooFew';
import { PatternRows } from './patterns/Patterns';
import { PracticeRow } from './practice/Practice';
import { RecoveryAnswer } from './recovery/RecoveryCard';
import { TrendCard } from './TrendCard';
import { RankingCard } from './triggers/RankingCard';
import { TriggerLinks } from './triggers/TriggerLinks';

function RangeAnswers({ insights }: { insights: InsightsData }) {
  const navigation = useNavigation();
  const { categories, weeks } = insights;
  return (
    <>
      <RankingCard
        question={t('insights.hardest.question')}
        bars={categories.map((figures) => ({
          ...figures,
          title: formatCategory(figures.category),
          onPress: () => navigation.navigate('Category', { category: figures.category, weeks }),
        }))}
      />
      <PatternRows {...insights} title={t('insights.patterns.question')} />
      <DistanceRows {...insights} />
      <PracticeRow {...insights} />
      <HoursCard {...insights} brief />
    </>
  );
}

interface Props {
  dog: Dog;
  progress: Progress & { enoughData: boolean };
  /** Null until the owner chooses a range. */
  weeks: number | null;
  onWeeks: (weeks: number) => void;
}

/** The verdicts come first, and the range's answers follow once they are read. */
export function InsightsPage({ dog, progress, weeks: chosenWeeks, onWeeks }: Props) {
  const navigation = useNavigation();
  const query = useInsights(dog.id, chosenWeeks);
  const events = useLatestEventCards(dog.id, EVENTS_TO_READ);
  const weeks = chosenWeeks ?? query.data?.weeks;
  const { enoughData } = progress;
  return (
    <RangePage
      weeks={enoughData ? weeks : undefined}
      onWeeks={onWeeks}
      above={
        <>
          <Title>{t('insights.title')}</Title>
          {enoughData && <VerdictCard {...progress} />}
          <ScoresToConfirm />
          <TriggerChanges changes={progress.categoryChanges} weeks={weeks} />
        </>
      }
    >
      <Loaded query={query}>
        {(insights) => {
          // Events that came later would push the cards under them down.
          if (events.isPending) return null;
          const ready = insights.state.kind === 'ready';
          return (
            <AfterFirstFrame>
              {ready && <TrendCard {...insights} />}
              {!ready && !isCatchingUp(query) && <TooFew {...insights} onWeeks={onWeeks} />}
              <Loaded query={events}>{(cards) => <EventRows cards={cards} />}</Loaded>
              {ready && <RangeAnswers insights={insights} />}
              {(ready || insights.recovery.usual) && <RecoveryAnswer {...insights} />}
              <TriggerLinks dog={dog} insights={insights} />
              {enoughData && (
                <Button
                  variant="soft"
                  icon="export-variant"
                  label={t('insights.share')}
                  onPress={() => navigation.navigate('Summary')}
                />
              )}
            </AfterFirstFrame>
          );
        }}
      </Loaded>
    </RangePage>
  );
}
