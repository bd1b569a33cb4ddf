import { DrawerActions, useNavigation } from '@react-navigation/native';
import { use } from 'react';

import { IconButton } from '@/components/ui';
import { WayBackContext } from '@/hooks/navigation/use-going-back';
import { t } from '@/lib/i18n';

export function MenuButton() {
  const navigation = useNavigation();
  const open = () => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton icon="menu" label={t('menu.open')} onPress={open} />;
}

export function BackButton() {
  const way = use(WayBackContext);
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={() => void way?.back()} />;
}
