import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { DogSwitcher } from '@/components/dogs/DogSwitcher';
import { Banners } from '@/components/home/Banners';
import { HomeSummary } from '@/components/home/HomeSummary';
import { RecoveryTimer } from '@/components/reactions/RecoveryTimer';
import { MenuButton } from '@/components/shell/BarButtons';
import { Button, ButtonPair, Loaded, Screen } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useHome } from '@/hooks/home/use-home';
import { useVisible } from '@/hooks/navigation/use-visible';
import { useNewReaction } from '@/hooks/reactions/use-new-reaction';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { useWalkStarter } from '@/hooks/walks/use-walk-actions';
import { t } from '@/lib/i18n';

export function HomeScreen() {
  const navigation = useNavigation();
  const dog = useActiveDog();
  const home = useHome(dog.id);
  const { openSheet } = useNewReaction(dog);
  const startWalk = useWalkStarter(dog);
  // Large text would leave the page no room, so then the timer scrolls with it.
  const largeText = useLargeText();
  const timed = useVisible() && home.data?.recovering && home.data.timed;
  const timer = timed && <RecoveryTimer reaction={timed} />;

  return (
    <Screen
      leading={<MenuButton />}
      trailing={
        <Button
          variant="plain"
          small
          label={t('walks.pastWalk')}
          onPress={() => navigation.navigate('PastWalk')}
        />
      }
      footer={
        <>
          {!largeText && timer}
          <ButtonPair>
            <Button variant="soft" label={t('walks.start')} onPress={startWalk} />
            <Button label={t('reactions.log')} onPress={openSheet} />
          </ButtonPair>
        </>
      }
    >
      <View role="heading" aria-level={1}>
        <DogSwitcher large />
      </View>
      <Banners />
      {largeText && timer}
      <Loaded query={home}>{(data) => <HomeSummary dog={dog} home={data} />}</Loaded>
    </Screen>
  );
}
