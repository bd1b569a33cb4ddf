import { type Pattern, situationKey, type WorthLogging } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Card, Row, RowGroup } from '@/components/ui';
import { t } from '@/lib/i18n';
import { describeGap, describePattern } from '@/lib/i18n/describe-pattern';

import { Answer, Question } from '../page/Answer';
import { Pair, scoreSides } from '../page/Pair';

const ROWS = 2;

interface Props {
  patterns: Pattern[];
  weeks: number;
  /** Left out on a page whose title is the question. */
  title?: string;
  /** Off on a detail's own page. */
  opensDetail?: boolean;
}

/** Each pattern with its two averages. */
export function PatternCards({ patterns, weeks, title, opensDetail = true }: Props) {
  const navigation = useNavigation();
  if (patterns.length === 0) return null;
  return (
    <Question question={title} footnote={t('insights.patterns.footnote')}>
      {patterns.map(({ situation, inside, outside }) => {
        const words = describePattern(situation);
        const open =
          opensDetail && situation.kind === 'detail'
            ? () =>
                navigation.navigate('TriggerDetail', {
                  category: situation.category,
                  detail: situation.detail,
                  weeks,
                })
            : undefined;
        return (
          <Card key={situationKey(situation)}>
            <Answer small icon={words.icon} answer={words.sentence} onPress={open} />
            <Pair sides={scoreSides([words.inside, inside], [words.outside, outside])} />
          </Card>
        );
      })}
    </Question>
  );
}

/** The last wish is the most basic. Scores to confirm have their own line on the page. */
function describeWish(wishes: WorthLogging[]): string {
  const wish = wishes[wishes.length - 1];
  if (!wish || wish.kind === 'confirmScores') return t('insights.patterns.noneWhy');
  return t(`insights.patterns.worthLogging.${wish.kind}`, { wanted: wish.count, ...wish });
}

/** The strongest patterns, a line each, or what would help to find one. */
export function PatternRows(props: Props & { worthLogging: WorthLogging[] }) {
  const { patterns, worthLogging, weeks, title } = props;
  const navigation = useNavigation();
  const open = () => navigation.navigate('Breakdown', { topic: 'patterns', weeks });
  // A row that led to one more would take the room of that one.
  const shown = patterns.length === ROWS + 1 ? patterns : patterns.slice(0, ROWS);
  return (
    <Question question={title}>
      <RowGroup>
        {shown.map((pattern) => {
          const { icon, sentence } = describePattern(pattern.situation);
          return (
            <Row
              key={situationKey(pattern.situation)}
              icon={icon}
              title={sentence}
              detail={describeGap(pattern)}
              onPress={open}
            />
          );
        })}
        {patterns.length > shown.length && (
          <Row
            tone="tint"
            title={t('insights.patterns.all', { count: patterns.length })}
            onPress={open}
          />
        )}
        {patterns.length === 0 && (
          <Row
            icon="magnify"
            title={t('insights.patterns.none')}
            detail={describeWish(worthLogging)}
          />
        )}
      </RowGroup>
    </Question>
  );
}
