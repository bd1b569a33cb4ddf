import { StyleSheet, View } from 'react-native';

import { Icon, Tappable } from '@/components/ui';
import type { TipText } from '@/lib/i18n/describe-guidance';
import { size, space } from '@/theme';

import { Tip } from './Tip';

/** A tip that opens the logs behind it, if there are any. */
export function TipRow({ tip, onPress }: { tip: TipText; onPress?: () => void }) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <Tip {...tip} />
      </View>
    );
  }
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Tip {...tip} />
      <View style={styles.chevron}>
        <Icon name="chevron-right" tone="secondary" size={size.smallIcon} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chevron: { marginRight: -space.sm },
});
