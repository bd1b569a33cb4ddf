import type { Dog } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Card, Stack, Text } from '@/components/ui';
import { useRouteObstacle } from '@/hooks/walks/use-walk-route';
import { t } from '@/lib/i18n';
import { radius, space, usePalette } from '@/theme';

const AVATAR = 72;

/** Over the map: why the route is not growing. With `all`, also that it needs the app open. */
export function RouteNote({ all }: { all: boolean }) {
  const obstacle = useRouteObstacle();
  if (!obstacle || (obstacle === 'foreground' && !all)) return null;
  return (
    <Card style={styles.note}>
      <Text variant="footnote" tone="secondary" centered>
        {t(`walks.recording.${obstacle}`)}
      </Text>
    </Card>
  );
}

/** In the map's place: the dog, and why there is no map. `bare` leaves the room to the logs. */
export function NoRoute({ dog, bare }: { dog: Dog; bare: boolean }) {
  const ring = [styles.ring, { borderColor: usePalette().tintGround }];
  const obstacle = useRouteObstacle();
  const reason = obstacle === null || obstacle === 'foreground' ? 'searching' : obstacle;
  return (
    <Stack gap="md" style={[styles.place, !bare && styles.filling]}>
      {!bare && (
        <View style={ring}>
          <View style={ring}>
            <DogAvatar dog={dog} size={AVATAR} />
          </View>
        </View>
      )}
      <Text variant="footnote" tone="secondary" centered>
        {t(`walks.recording.${reason}`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: space.sm },
  place: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
  filling: { flexGrow: 1 },
  ring: { padding: space.md, borderWidth: 2, borderRadius: radius.round },
});
