import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Card, Covered, Inline, Text } from '@/components/ui';
import { useBackButton } from '@/hooks/navigation/use-back-button';
import { t } from '@/lib/i18n';
import { type Transfer, useTransferStore } from '@/stores/transfer-store';
import { radius, size, space, usePalette } from '@/theme';

// Not a modal: iOS cannot show one while its file picker or share sheet comes or goes.
function Progress({ kind, percent, cancel }: Transfer) {
  const colors = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  useBackButton(cancel);
  const title = t(`settings.${kind}.progress`);
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.scrim, paddingBottom },
      ]}
    >
      <Card style={styles.card}>
        <Inline wrap style={styles.heading}>
          <Text variant="heading" heading={1}>
            {title}
          </Text>
          <Text tone="secondary">{t('settings.percent', { percent })}</Text>
        </Inline>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.fill }]}
        >
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.tint }]} />
        </View>
        <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
      </Card>
    </View>
  );
}

/** Covers the screens while an export or a restore has the log to itself. */
export function TransferCover({ children }: { children: ReactNode }) {
  const transfer = useTransferStore((state) => state.transfer);
  return (
    <>
      <Covered covered={transfer !== null}>{children}</Covered>
      {transfer && <Progress {...transfer} />}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: space.sm },
  card: {
    width: '100%',
    maxWidth: size.column,
    borderRadius: radius.sheet,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  heading: { justifyContent: 'space-between' },
  track: { height: space.sm, borderRadius: radius.round },
});
