import { type Pattern, situationKey, type WorthLogging } from '@rdt/core';

import { Card, Hairline, Section, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { describePattern } from '@/lib/i18n/describe-pattern';

import { AveragePair } from './change/AveragePair';
import { Answer, AnswerCard } from './page/Answer';
import { Bullets } from './page/Bullets';
import { ShowMore } from './page/ShowMore';

function PatternCard({ situation, inside, outside }: Pattern) {
  const words = describePattern(situation);
  return (
    <Card>
      <Answer small icon={words.icon} answer={words.sentence} />
      <AveragePair
        first={{ ...inside, label: words.inside }}
        second={{ ...outside, label: words.outside }}
      />
    </Card>
  );
}

export function Patterns({ patterns }: { patterns: Pattern[] }) {
  if (patterns.length === 0) return null;
  return (
    <Section title={t('insights.patterns.question')} footnote={t('insights.patterns.footnote')}>
      <ShowMore items={patterns} first={2}>
        {(shown) =>
          shown.map((pattern) => <PatternCard key={situationKey(pattern.situation)} {...pattern} />)
        }
      </ShowMore>
    </Section>
  );
}

export function NoPatterns({ worthLogging }: { worthLogging: WorthLogging[] }) {
  return (
    <AnswerCard
      question={t('insights.patterns.question')}
      answer={t('insights.patterns.none')}
      notes={[t('insights.patterns.noneWhy')]}
    >
      {worthLogging.length > 0 && (
        <>
          <Hairline />
          <Stack>
            <Text variant="footnoteStrong">{t('insights.patterns.worthLogging.title')}</Text>
            <Bullets
              icon="circle-medium"
              lines={worthLogging.map((wish) =>
                t(`insights.patterns.worthLogging.${wish.kind}`, { wanted: wish.count, ...wish }),
              )}
            />
          </Stack>
        </>
      )}
    </AnswerCard>
  );
}
