import { knownCategories } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { MenuButton } from '@/components/shell/BarButtons';
import { Button, Row, RowGroup, Screen } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/format';

export function DogListScreen() {
  const navigation = useNavigation();
  const open = (dogId: string | null) => navigation.navigate('DogForm', { dogId });
  return (
    <Screen
      title={t('menu.Dogs')}
      leading={<MenuButton />}
      footer={<Button icon="plus" label={t('dogs.add')} onPress={() => open(null)} />}
    >
      {useDogs().map((dog) => {
        const triggers = knownCategories(dog.knownTriggers)
          .map((category) => t(`vocabulary.categoryPlural.${category}`))
          .join(', ');
        return (
          <RowGroup key={dog.id}>
            <Row
              title={dog.name}
              detail={joinFacts(dog.breed, triggers && t('dogs.reactsTo', { triggers }))}
              leading={<DogAvatar dog={dog} size={56} />}
              onPress={() => open(dog.id)}
            />
          </RowGroup>
        );
      })}
    </Screen>
  );
}
