import { MAX_RECOVERY_MINUTES, type MedianRecovery, type Overview } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Text } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import type { InsightsData } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';
import { formatRecovery, joinFacts } from '@/lib/i18n/format';

import { WeeklyTrend } from '../charts/WeeklyTrend';
import { AnswerCard, Question } from '../page/Answer';

/** Each splits into round thirds. */
const AXIS_TOPS = [6, 15, 30, 45, 60, 90, 120, 180];

interface Props {
  usual: MedianRecovery;
  page: Overview;
  /** Left out on a page whose title is the question. */
  title?: string;
  /** Makes the card brief, and the way to the rest. */
  onMore?: () => void;
}

export function RecoveryCard({ usual, page, title, onMore }: Props) {
  const openDrilldown = useOpenDrilldown();
  const { median, count, usualRange, selection } = usual;
  const { recoveryTrend: weeks, range, weeksPerPoint } = page;
  const brief = onMore !== undefined;
  const hasTrend = weeks.some((week) => week.count > 0);
  const longest = Math.max(...weeks.map(({ average }) => average ?? 0));
  const basis = selection.kind === 'latestRecoveries' ? 'latest' : 'inRange';
  return (
    <AnswerCard
      question={title}
      answer={t(`insights.recovery.${count === 1 ? 'once' : 'answer'}`, {
        median: formatRecovery(median),
      })}
      notes={[
        joinFacts(
          count > 1 && t(`insights.recovery.${basis}`, { count }),
          brief && hasTrend && t('insights.recovery.weeklyShort'),
        ),
        !brief &&
          usualRange !== null &&
          usualRange.low < usualRange.high &&
          t('insights.recovery.usualRange', {
            low: formatRecovery(usualRange.low),
            high: formatRecovery(usualRange.high),
          }),
      ]}
      onPress={onMore ?? (() => openDrilldown(t('insights.recovery.title'), selection))}
    >
      {hasTrend && !brief && <Text variant="footnoteStrong">{t('insights.recovery.weekly')}</Text>}
      <WeeklyTrend
        {...{ weeks, range, weeksPerPoint, brief }}
        axis={[0, AXIS_TOPS.find((top) => top >= longest) ?? MAX_RECOVERY_MINUTES]}
        format={formatRecovery}
        spoken={t('insights.recovery.spoken')}
      />
    </AnswerCard>
  );
}

export function NoRecoveries({ title }: { title?: string }) {
  const { name } = useActiveDog();
  return (
    <Question question={title}>
      <RowGroup>
        <Row
          icon="timer-sand"
          title={t('insights.recovery.none')}
          detail={t('insights.recovery.noneWhy', { name })}
        />
      </RowGroup>
    </Question>
  );
}

/** Recovery on the main page. */
export function RecoveryAnswer(insights: InsightsData) {
  const navigation = useNavigation();
  const { recovery, weeks } = insights;
  const title = t('insights.recovery.question');
  if (!recovery.usual) return <NoRecoveries title={title} />;
  const onMore = () => navigation.navigate('Breakdown', { topic: 'recovery', weeks });
  return <RecoveryCard usual={recovery.usual} page={insights} {...{ title, onMore }} />;
}
