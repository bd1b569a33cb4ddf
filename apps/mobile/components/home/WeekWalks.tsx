import type { Day } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge, Dialog, Loaded, Row } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useWalksSince } from '@/hooks/home/use-home';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatDayAndTime, formatWalkLength } from '@/lib/i18n/format';
import { space } from '@/theme';

/** The walks that the week's figure counts. */
export function WeekWalks({ from, onClose }: { from: Day; onClose: () => void }) {
  const navigation = useNavigation();
  const today = useToday();
  const query = useWalksSince(useActiveDog().id, from);
  return (
    <Dialog title={t('home.week.walksTitle')} closeLabel={t('common.close')} onClose={onClose}>
      <View style={styles.list}>
        <Loaded query={query}>
          {(walks) =>
            walks.map((walk) => (
              <Row
                key={walk.id}
                icon="walk"
                title={formatDayAndTime(walk.startedAt, today)}
                detail={walk.state === 'active' ? t('history.running') : formatWalkLength(walk)}
                trailing={walk.isWin && <Badge label={t('walks.win')} accent="calm" />}
                onPress={() => {
                  onClose();
                  navigation.navigate('Walk', { walkId: walk.id });
                }}
              />
            ))
          }
        </Loaded>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
