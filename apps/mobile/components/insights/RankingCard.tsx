import type { ReactNode } from 'react';

import { t } from '@/lib/i18n';

import { AnswerCard } from './page/Answer';
import { ShowMore } from './page/ShowMore';
import { type ScoreBar, ScoreBars } from './ScoreBars';

interface Props {
  question: string;
  /** Hardest first. */
  bars: ScoreBar[];
  children?: ReactNode;
}

export function RankingCard({ question, bars, children }: Props) {
  const hardest = bars.find(({ tooFewToRank }) => !tooFewToRank);
  return (
    <AnswerCard
      question={question}
      answer={
        hardest ? t('insights.hardest.answer', { name: hardest.title }) : t('insights.hardest.none')
      }
      notes={[t('insights.hardest.detail')]}
    >
      <ShowMore items={bars} first={6}>
        {(shown) => <ScoreBars bars={shown} />}
      </ShowMore>
      {children}
    </AnswerCard>
  );
}
