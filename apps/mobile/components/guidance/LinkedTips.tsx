import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon, Tappable } from '@/components/ui';
import { useActiveDog, useSwitchDog } from '@/hooks/dogs/use-dogs';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import type { LinkedTip } from '@/lib/i18n/describe-guidance';
import { size, space } from '@/theme';

import { Tip } from './Tip';

/** Tips about one dog. Each opens the logs behind it, if there are any. */
export function LinkedTips({ dogId, tips }: { dogId: string; tips: LinkedTip[] }) {
  const navigation = useNavigation();
  const isActive = useActiveDog().id === dogId;
  const switchDog = useSwitchDog();
  const openDrilldown = useOpenDrilldown();

  function open(logs: NonNullable<LinkedTip['opens']>) {
    if ('reactionId' in logs) return navigation.navigate('ReactionDetail', logs);
    // A drill-down lists the active dog's logs, and a walk can show another's tips.
    if (!isActive) switchDog(dogId);
    openDrilldown(logs.title, logs.selection);
  }

  return tips.map(({ opens, ...tip }, index) =>
    opens ? (
      <Tappable key={index} onPress={() => open(opens)} style={styles.row}>
        <Tip {...tip} />
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="secondary" size={size.smallIcon} />
        </View>
      </Tappable>
    ) : (
      <Tip key={index} {...tip} />
    ),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chevron: { marginRight: -space.sm },
});
