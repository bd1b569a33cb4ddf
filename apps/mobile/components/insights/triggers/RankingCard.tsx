import { Card, Section } from '@/components/ui';
import { t } from '@/lib/i18n';

import { type ScoreBar, ScoreBars } from '../charts/ScoreBars';
import { AnswerCard } from '../page/Answer';
import { ShowMore } from '../page/ShowMore';

/** `bars` are hardest first. One alone is not ranked. */
export function RankingCard({ question, bars }: { question: string; bars: ScoreBar[] }) {
  if (bars.length === 1) {
    return (
      <Section title={t('insights.hardest.onlyOne')}>
        <Card>
          <ScoreBars bars={bars.map((bar) => ({ ...bar, tooFewToRank: false }))} />
        </Card>
      </Section>
    );
  }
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
    </AnswerCard>
  );
}
