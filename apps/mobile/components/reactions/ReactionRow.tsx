import { isUnfinished, type Reaction } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, ScoreBadge } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatClockTime, formatRecovery, formatTrigger, joinFacts } from '@/lib/i18n/format';
import { categoryIcons } from '@/theme';

interface Props {
  reaction: Reaction;
  /** In place of the time alone, for a list that is not grouped by day. */
  when?: string;
  /** Off inside a form, where leaving would lose what was typed. */
  opens?: boolean;
}

export function ReactionRow({ reaction, when, opens = true }: Props) {
  const navigation = useNavigation();
  const { id, recoveryMinutes } = reaction;
  return (
    <Row
      icon={categoryIcons[reaction.triggerCategory]}
      title={formatTrigger(reaction)}
      detail={joinFacts(
        when ?? formatClockTime(reaction.occurredAt),
        reaction.scoreSource === 'calmTap' && t('reactions.stayedCalm'),
        recoveryMinutes !== null &&
          t('reactions.recovery.saved', { recovery: formatRecovery(recoveryMinutes) }),
        isUnfinished(reaction) && t('reactions.unfinished.badge'),
      )}
      trailing={<ScoreBadge score={reaction.score} />}
      onPress={opens ? () => navigation.navigate('ReactionDetail', { reactionId: id }) : undefined}
    />
  );
}
