import { useNavigation } from '@react-navigation/native';

import { RouteMap } from '@/components/map/RouteMap';
import { BackButton } from '@/components/shell/BarButtons';
import {
  Badge,
  Button,
  ButtonPair,
  NoteCard,
  Row,
  RowGroup,
  ScoreBadge,
  Screen,
} from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { useDeleteWalk } from '@/hooks/walks/use-walk-actions';
import type { WalkWithReactions } from '@/hooks/walks/use-walks';
import { t } from '@/lib/i18n';
import { formatDayAndTime } from '@/lib/i18n/format';

import { WalkOutcome } from './WalkOutcome';
import { WalkReactions } from './WalkReactions';

export function CompletedWalk({ walk, reactions }: WalkWithReactions) {
  const navigation = useNavigation();
  const today = useToday();
  const remove = useDeleteWalk(walk, reactions.length);
  return (
    <Screen
      title={t('walks.title')}
      leading={<BackButton />}
      footer={
        <ButtonPair>
          <Button variant="soft" accent="high" label={t('common.delete')} onPress={remove} />
          <Button
            label={t('common.edit')}
            onPress={() => navigation.navigate('WalkForm', { walkId: walk.id })}
          />
        </ButtonPair>
      }
    >
      <WalkOutcome times={walk} walks={[{ walk, reactions }]} />
      <RouteMap walk={walk} reactions={reactions} />
      <RowGroup>
        <Row title={t('walks.started')} value={formatDayAndTime(walk.startedAt, today)} />
        {walk.endedAt && (
          <Row title={t('walks.ended')} value={formatDayAndTime(walk.endedAt, today)} />
        )}
        {walk.overallScore && (
          <Row
            title={t('walks.overallScore')}
            trailing={<ScoreBadge score={walk.overallScore} />}
          />
        )}
        {walk.weatherFeel && <Row title={t('walks.weatherFeel')} detail={walk.weatherFeel} />}
        {walk.isWin && (
          <Row
            title={t('walks.goodWalk')}
            trailing={<Badge label={t('walks.win')} accent="calm" />}
          />
        )}
      </RowGroup>
      <NoteCard title={t('walks.note')} text={walk.note} />
      <WalkReactions reactions={reactions} addsTo={walk} />
    </Screen>
  );
}
