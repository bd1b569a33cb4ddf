import type { Dog } from '@rdt/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { useLocker } from '@/hooks/account/use-locker';
import { radius, usePalette } from '@/theme';

export function DogAvatar({ dog, size }: { dog: Pick<Dog, 'photoUri'>; size: number }) {
  const colors = usePalette();
  const { photos } = useLocker();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors.tintGround }]}
    >
      {dog.photoUri ? (
        <Image
          source={{ uri: photos.uriOf(dog.photoUri) }}
          accessibilityLabel=""
          // A copy in the disk cache would outlive the dog's deletion.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="dog" size={size * 0.6} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
