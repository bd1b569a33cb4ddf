import type { Reaction } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Inline, Stack, Text } from '@/components/ui';
import { useWhose } from '@/hooks/reactions/use-reaction-notices';
import { useRecoveryTimer } from '@/hooks/reactions/use-recovery-timer';
import { t } from '@/lib/i18n';
import { formatElapsed } from '@/lib/i18n/format';
import { radius, space, usePalette } from '@/theme';

import { RecoveryDialog } from './RecoveryDialog';

/** One line. Once the reaction is too long ago to time, Home asks instead. */
export function RecoveryTimer({ reaction }: { reaction: Reaction }) {
  const colors = usePalette();
  const whose = useWhose();
  const { elapsed, settle, dismiss, asking, stopAsking } = useRecoveryTimer(reaction);

  return (
    <>
      {elapsed !== null && (
        <Inline wrap gap="none" style={[styles.bar, { backgroundColor: colors.moderateGround }]}>
          <Stack gap="none" role="timer" style={styles.reading}>
            <Text variant="caption" tone="moderate">
              {whose(reaction, t('reactions.timer.recovering'))}
            </Text>
            <Text variant="bodyStrong" style={styles.digits}>
              {formatElapsed(elapsed)}
            </Text>
          </Stack>
          <Inline gap="none">
            <Button
              small
              label={t('reactions.timer.settled')}
              onPress={settle}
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
      {asking && <RecoveryDialog reaction={reaction} {...asking} onClose={stopAsking} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.card, paddingLeft: space.lg, paddingVertical: space.xs },
  reading: { flexGrow: 1, flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  settle: { paddingHorizontal: space.lg },
});
