import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { AccountSection } from '@/components/settings/AccountSection';
import { BackupSection } from '@/components/settings/BackupSection';
import { RecordingSection } from '@/components/settings/RecordingSection';
import { MenuButton } from '@/components/shell/BarButtons';
import { Button, Loaded, Screen, Text } from '@/components/ui';
import { useUser } from '@/hooks/account/use-user';
import { t } from '@/lib/i18n';

export function SettingsAndPrivacyScreen() {
  const navigation = useNavigation();
  const version = Constants.expoConfig?.version ?? t('common.none');
  return (
    <Screen title={t('menu.Settings')} leading={<MenuButton />}>
      <Loaded query={useUser()}>
        {(user) =>
          user && (
            <>
              <RecordingSection user={user} />
              <BackupSection lastExportAt={user.lastExportAt} />
              <AccountSection />
              <Button
                variant="plain"
                small
                label={t('privacy.open')}
                onPress={() => navigation.navigate('Privacy')}
              />
              <Text variant="footnote" tone="secondary" centered>
                {t('settings.version', { app: t('common.appName'), version })}
              </Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
