import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog, Icon, Row, Tappable, Text } from '@/components/ui';
import { useActiveDog, useDogs, useSwitchDog } from '@/hooks/dogs/use-dogs';
import { t } from '@/lib/i18n';
import { size, space } from '@/theme';

import { DogAvatar } from './DogAvatar';

const PORTRAIT = 64;

function DogChooser({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const active = useActiveDog();
  const switchDog = useSwitchDog();
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Dialog title={t('dogs.switchTitle')} onClose={onClose}>
      <View style={styles.list}>
        {useDogs().map((dog) => (
          <Row
            key={dog.id}
            title={dog.name}
            leading={<DogAvatar dog={dog} size={size.tile} />}
            trailing={dog.id === active.id && <Icon name="check" />}
            selected={dog.id === active.id}
            chevron={false}
            onPress={closeAnd(() => switchDog(dog.id))}
          />
        ))}
        <Row
          title={t('dogs.add')}
          icon="plus"
          tone="tint"
          chevron={false}
          onPress={closeAnd(() => navigation.navigate('DogForm', { dogId: null }))}
        />
      </View>
    </Dialog>
  );
}

/** Shows the active dog, and changes it for every view. `large` makes it the page's title. */
export function DogSwitcher({ large = false }: { large?: boolean }) {
  const dog = useActiveDog();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Tappable
        label={t('dogs.switch', { name: dog.name })}
        onPress={() => setChoosing(true)}
        style={[styles.switcher, large ? styles.large : styles.small]}
      >
        <DogAvatar dog={dog} size={large ? PORTRAIT : size.tile} />
        <Text
          variant={large ? (dog.name.length > 12 ? 'heading' : 'largeTitle') : 'detailStrong'}
          numberOfLines={large ? undefined : 1}
          style={styles.name}
        >
          {dog.name}
        </Text>
        <Icon name="chevron-down" tone="secondary" />
      </Tappable>
      {choosing && <DogChooser onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  large: { gap: space.md, alignSelf: 'flex-start' },
  small: { gap: space.snug, paddingHorizontal: space.sm },
  name: { flexShrink: 1 },
  list: { marginHorizontal: -space.lg },
});
