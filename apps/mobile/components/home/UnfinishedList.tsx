import type { Reaction } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Inline, Row, RowGroup, ScoreBadge, Section } from '@/components/ui';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useToday } from '@/hooks/time/use-clock';
import { useAction } from '@/hooks/ui/use-action';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatDayAndTime, formatTrigger } from '@/lib/i18n/format';
import { space } from '@/theme';

export function UnfinishedList({ reactions }: { reactions: Reaction[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const finish = useAction(useReactionWrites().finish);
  if (reactions.length === 0) return null;
  return (
    <Section title={t('reactions.unfinished.title')}>
      <RowGroup>
        {reactions.map((reaction) => (
          <Inline key={reaction.id} wrap gap="none">
            <View style={largeText ? styles.wholeLine : styles.row}>
              <Row
                leading={<ScoreBadge score={reaction.score} />}
                title={formatTrigger(reaction)}
                detail={formatDayAndTime(reaction.occurredAt, today)}
                chevron={false}
                onPress={() => navigation.navigate('ReactionForm', { reactionId: reaction.id })}
              />
            </View>
            <Button
              variant="soft"
              small
              label={t('reactions.unfinished.confirm')}
              spokenLabel={t('reactions.unfinished.confirmOne', {
                trigger: formatTrigger(reaction),
                score: reaction.score,
              })}
              onPress={() => finish.run(reaction)}
              style={[styles.confirm, largeText && styles.confirmBelow]}
            />
          </Inline>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  wholeLine: { width: '100%' },
  confirm: { marginRight: space.md },
  confirmBelow: { marginLeft: space.md, marginBottom: space.md },
});
