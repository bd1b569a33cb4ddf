import type { Dog } from '@rdt/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Card, Stack, Text } from '@/components/ui';
import { useRouteObstacle } from '@/hooks/walks/use-walk-route';
import { t } from '@/lib/i18n';
import { radius, space, usePalette } from '@/theme';

const AVATAR = 72;
/** On a shorter screen the picture would push the notes out of sight. */
const TALL_SCREEN = 700;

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

/** In the map's place: why there is none, under a picture of the dog while there is room for one. */
export function NoRoute({ dog, hasLogs }: { dog: Dog; hasLogs: boolean }) {
  const hasRoom = useWindowDimensions().height >= TALL_SCREEN && !hasLogs;
  const ring = [styles.ring, { borderColor: usePalette().tintGround }];
  const obstacle = useRouteObstacle();
  const reason = obstacle === null || obstacle === 'foreground' ? 'searching' : obstacle;
  return (
    <Stack gap="md" style={[styles.place, hasRoom && styles.filling]}>
      {hasRoom && (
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
