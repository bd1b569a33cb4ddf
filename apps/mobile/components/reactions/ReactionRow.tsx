import { isUnfinished, type Reaction, snapOrBite } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { RowMarks } from '@/components/history/RowMarks';
import { Row, ScoreBadge } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import {
  formatBehaviour,
  formatDayAndTime,
  formatRecovery,
  formatTrigger,
  formatWallTime,
  joinFacts,
} from '@/lib/i18n/format';
import { categoryIcons } from '@/theme';

interface Props {
  reaction: Reaction;
  /** Adds the day to the time, for a list that is not grouped by day. */
  dated?: boolean;
  /** In place of the time. */
  when?: string;
}

export function ReactionRow({ reaction, dated, when }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const { id, occurredAt, recoveryMinutes } = reaction;
  const teeth = snapOrBite(reaction.behaviours);
  return (
    <Row
      icon={categoryIcons[reaction.triggerCategory]}
      accent={teeth ? 'high' : undefined}
      title={formatTrigger(reaction)}
      detail={joinFacts(
        when ?? (dated ? formatDayAndTime(occurredAt, today) : formatWallTime(occurredAt)),
        teeth && formatBehaviour(teeth),
        reaction.scoreSource === 'calmTap' && t('reactions.calmMoment'),
        reaction.isPractice && t('reactions.practice'),
        recoveryMinutes !== null &&
          t('reactions.recovery.saved', { recovery: formatRecovery(recoveryMinutes) }),
        isUnfinished(reaction) && t('reactions.unfinished.badge'),
      )}
      trailing={
        <RowMarks note={reaction.note}>
          <ScoreBadge score={reaction.score} />
        </RowMarks>
      }
      onPress={() => navigation.navigate('ReactionDetail', { reactionId: id })}
    />
  );
}
