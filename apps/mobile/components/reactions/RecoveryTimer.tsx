import { instantOf, isStillTiming, type Reaction, SECOND, timerPhase } from '@rdt/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Inline, Stack, Text } from '@/components/ui';
import { useReactionWrites } from '@/hooks/reactions/use-reaction-writes';
import { useDismissTimer } from '@/hooks/reactions/use-recovery-timer';
import { useNow } from '@/hooks/time/use-clock';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { formatElapsed } from '@/lib/i18n/format';
import { radius, space, usePalette } from '@/theme';

import { RecoveryDialog } from './RecoveryDialog';

/** Runs from the reaction's time. Once that is too long ago to time, Home asks instead. */
export function RecoveryTimer({ reaction }: { reaction: Reaction }) {
  const colors = usePalette();
  const now = useNow(SECOND);
  const at = instantOf(reaction.occurredAt);
  const { setRecovery } = useReactionWrites();
  const dismiss = useDismissTimer(reaction);
  const [asking, setAsking] = useState<{ timed?: number } | null>(null);

  const settle = useAction(() => {
    const phase = timerPhase(at, Date.now());
    if (phase.kind === 'running') return setRecovery(reaction.id, phase.minutes);
    setAsking(phase.kind === 'late' ? { timed: phase.minutes } : {});
  });

  return (
    <>
      {isStillTiming(reaction, now) && (
        <Inline wrap gap="none" style={[styles.bar, { backgroundColor: colors.moderateGround }]}>
          <Stack gap="none" role="timer" style={styles.reading}>
            <Text variant="footnoteStrong" tone="moderate">
              {t('reactions.timer.recovering')}
            </Text>
            <Text variant="bodyStrong" style={styles.digits}>
              {formatElapsed(now - at)}
            </Text>
          </Stack>
          <Inline gap="none">
            <Button
              accent="moderate"
              small
              label={t('reactions.timer.settled')}
              onPress={settle.run}
              style={styles.settle}
            />
            <IconButton
              icon="close"
              tone="moderate"
              label={t('reactions.timer.dismiss')}
              onPress={dismiss}
            />
          </Inline>
        </Inline>
      )}
      {asking && <RecoveryDialog reaction={reaction} {...asking} onClose={() => setAsking(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.card, paddingLeft: space.lg, paddingVertical: space.snug },
  reading: { flexGrow: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  settle: { paddingHorizontal: space.xl },
});
