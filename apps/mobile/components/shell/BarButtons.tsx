import { DrawerActions, useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui';
import { t } from '@/lib/i18n';
import { clearFollowUp } from '@/stores/notice-store';

export function MenuButton() {
  const navigation = useNavigation();
  function open() {
    clearFollowUp();
    navigation.dispatch(DrawerActions.openDrawer());
  }
  return <IconButton icon="menu" label={t('menu.open')} onPress={open} />;
}

/** Goes back to where the owner came from, unless it is given another way out. */
export function BackButton({ onPress }: { onPress?: () => void }) {
  const navigation = useNavigation();
  function back() {
    clearFollowUp();
    navigation.goBack();
  }
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={onPress ?? back} />;
}
