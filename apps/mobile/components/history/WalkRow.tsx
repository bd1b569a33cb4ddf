import type { Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Badge, Inline, Row, ScoreBadge, Stack } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatClockTime, formatWalkLength, joinFacts } from '@/lib/i18n/format';

import { NoteMark } from './NoteMark';

export function WalkRow({ walk, when }: { walk: Walk; when?: string }) {
  const navigation = useNavigation();
  const Badges = useLargeText() ? Stack : Inline;
  return (
    <Row
      icon="walk"
      title={t('walks.title')}
      detail={joinFacts(
        when ?? formatClockTime(walk.startedAt),
        walk.state === 'active' ? t('history.running') : formatWalkLength(walk),
      )}
      trailing={
        <Badges style={styles.badges}>
          <NoteMark note={walk.note} />
          {walk.isWin && <Badge label={t('walks.win')} accent="calm" />}
          {walk.overallScore !== null && <ScoreBadge score={walk.overallScore} />}
        </Badges>
      }
      onPress={() => navigation.navigate('Walk', { walkId: walk.id })}
    />
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'center' } });
