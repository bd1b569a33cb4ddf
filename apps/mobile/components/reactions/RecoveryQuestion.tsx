import type { Reaction } from '@rdt/core';

import { Button, Card, Inline, Stack, Text } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useDismissTimer } from '@/hooks/reactions/use-recovery-timer';
import { useToday } from '@/hooks/time/use-clock';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { formatDayAndTime, formatTrigger, joinFacts } from '@/lib/i18n/format';

import { RecoveryButton } from './RecoveryButton';
import { RecoveryPresets } from './RecoveryField';

/** For a timer that ran out unanswered. Any answer, "Not sure" too, ends the asking. */
export function RecoveryQuestion({ reaction }: { reaction: Reaction }) {
  const { name } = useDogById(reaction.dogId);
  const today = useToday();
  const { setRecovery } = useReactionWrites();
  const answer = useAction((minutes: number) => setRecovery(reaction.id, minutes));
  const dismiss = useDismissTimer(reaction);
  return (
    <Card>
      <Stack gap="none">
        <Text variant="bodyStrong" heading={2}>
          {t('reactions.recovery.question', { name })}
        </Text>
        <Text variant="footnote" tone="secondary">
          {joinFacts(formatTrigger(reaction), formatDayAndTime(reaction.occurredAt, today))}
        </Text>
      </Stack>
      <RecoveryPresets value={null} onChange={answer.run} />
      <Inline wrap>
        <RecoveryButton reaction={reaction} label={t('reactions.timer.other')} />
        <Button variant="plain" small label={t('reactions.timer.unsure')} onPress={dismiss} />
      </Inline>
    </Card>
  );
}
