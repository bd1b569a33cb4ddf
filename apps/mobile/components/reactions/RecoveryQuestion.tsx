import type { Reaction } from '@rdt/core';

import { Button, Card, Inline, Stack, Text } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useRecoveryAnswers, useStillRecovering } from '@/hooks/reactions/use-recovery-timer';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatDayAndTime, formatTrigger, joinFacts } from '@/lib/i18n/format';

import { RecoveryButton } from './RecoveryButton';
import { RecoveryPresets } from './RecoveryField';

/** Under the confirmation of a reaction that was entered late. It may be left unanswered. */
export function LateEntryQuestion({ reaction }: { reaction: Reaction }) {
  const { name } = useDogById(reaction.dogId);
  const { answer } = useRecoveryAnswers(reaction);
  const startTimer = useStillRecovering(reaction);
  return (
    <Stack>
      <Text variant="detail">{t('reactions.recovery.question', { name })}</Text>
      <RecoveryPresets
        value={null}
        onChange={answer}
        before={
          startTimer && (
            <Button variant="soft" small label={t('reactions.timer.still')} onPress={startTimer} />
          )
        }
        after={<RecoveryButton reaction={reaction} label={t('reactions.timer.other')} />}
      />
    </Stack>
  );
}

/** For a timer that ran out unanswered. Any answer, "Not sure" too, ends the asking. */
export function RecoveryQuestion({ reaction }: { reaction: Reaction }) {
  const { name } = useDogById(reaction.dogId);
  const today = useToday();
  const { answer, dismiss } = useRecoveryAnswers(reaction);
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
      <RecoveryPresets value={null} onChange={answer} />
      <Inline wrap>
        <RecoveryButton reaction={reaction} label={t('reactions.timer.other')} />
        <Button variant="plain" small label={t('reactions.timer.unsure')} onPress={dismiss} />
      </Inline>
    </Card>
  );
}
