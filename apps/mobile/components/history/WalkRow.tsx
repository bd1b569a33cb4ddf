import type { Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Badge, Row, ScoreBadge } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatWalkLength, formatWallTime, joinFacts } from '@/lib/i18n/format';

import { RowMarks } from './RowMarks';

export function WalkRow({ walk, when }: { walk: Walk; when?: string }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="walk"
      title={t('walks.title')}
      detail={joinFacts(
        when ?? formatWallTime(walk.startedAt),
        walk.state === 'active' ? t('history.running') : formatWalkLength(walk),
      )}
      trailing={
        <RowMarks note={walk.note}>
          {walk.isWin && <Badge label={t('walks.win')} accent="calm" />}
          {walk.overallScore !== null && <ScoreBadge score={walk.overallScore} />}
        </RowMarks>
      }
      onPress={() => navigation.navigate('Walk', { walkId: walk.id })}
    />
  );
}
