import type { Reaction } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Inline, Row, ScoreBadge } from '@/components/ui';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useToday } from '@/hooks/time/use-clock';
import { useAction } from '@/hooks/ui/use-action';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatDayAndTime, formatTrigger } from '@/lib/i18n/format';
import { space } from '@/theme';

/** Opens the reaction to be edited, or confirms it as it is. */
export function UnfinishedRow({ reaction }: { reaction: Reaction }) {
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const finish = useAction(useReactionWrites().finish);
  const trigger = formatTrigger(reaction);
  return (
    <Inline wrap gap="none">
      <View style={largeText ? styles.wholeLine : styles.row}>
        <Row
          leading={<ScoreBadge score={reaction.score} />}
          title={trigger}
          detail={formatDayAndTime(reaction.occurredAt, today)}
          chevron={false}
          onPress={() => navigation.navigate('ReactionForm', { reactionId: reaction.id })}
        />
      </View>
      <Button
        variant="soft"
        small
        label={t('reactions.unfinished.confirm')}
        spokenLabel={t('reactions.unfinished.confirmOne', { trigger, score: reaction.score })}
        onPress={() => finish.run(reaction)}
        style={[styles.confirm, largeText && styles.confirmBelow]}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  wholeLine: { width: '100%' },
  confirm: { marginRight: space.md },
  confirmBelow: { marginLeft: space.md, marginBottom: space.md },
});
