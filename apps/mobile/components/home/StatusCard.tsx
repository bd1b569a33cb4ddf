import { type HomeSummary, weeksSoFar } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { SnapOrBiteSteps } from '@/components/guidance/SnapOrBiteSteps';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { useToday } from '@/hooks/time/use-clock';
import { describeStatus } from '@/lib/i18n/describe-status';

import { Spotlight } from './Spotlight';
import { VerdictPicture } from './VerdictPicture';
import { WeekByWeek } from './WeekByWeek';

type Props = Pick<HomeSummary, 'status' | 'news'> & { name: string };

/** Home's lead: how the dog is doing, over a picture of the weeks. */
export function StatusCard({ status, news, name }: Props) {
  const navigation = useNavigation();
  const openDrilldown = useOpenDrilldown();
  const { logs, ...text } = describeStatus(status, name, useToday());
  const { category, change, trend } = news;

  const openNews = () =>
    category ? navigation.navigate('Category', { category }) : navigation.navigate('Insights');

  function openStatus() {
    if ('reactionId' in status) {
      navigation.navigate('ReactionDetail', { reactionId: status.reactionId });
    } else if (logs) openDrilldown(logs.title, logs.selection);
    else openNews();
  }

  function below() {
    if (status.kind === 'bite') return <SnapOrBiteSteps kind="bite" name={name} />;
    if (change.verdict.kind !== 'none')
      return <VerdictPicture news={news} onOpenTrend={openNews} />;
    const weeks = weeksSoFar(trend);
    return weeks.length > 1 && <WeekByWeek weeks={weeks} />;
  }

  return (
    <Spotlight {...text} onPress={status.kind === 'recovering' ? undefined : openStatus}>
      {below()}
    </Spotlight>
  );
}
