import { useNavigation } from '@react-navigation/native';

import { MenuButton } from '@/components/shell/BarButtons';
import { Row, RowGroup, Screen } from '@/components/ui';
import { useRestore } from '@/hooks/use-restore';
import { t } from '@/lib/i18n';

export function SettingsScreen() {
  const navigation = useNavigation();
  const restore = useRestore(() => navigation.navigate('Home'));
  return (
    <Screen title={t('menu.Settings')} leading={<MenuButton />}>
      <RowGroup>
        <Row icon="tray-arrow-down" title={t('settings.restore.action')} onPress={restore} />
      </RowGroup>
    </Screen>
  );
}
