import { useNavigation } from '@react-navigation/native';

import { Button, Card, Text } from '@/components/ui';
import { useUser } from '@/hooks/account/use-user';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { locationSource } from '@/lib/location/source';
import { useTracking } from '@/lib/location/tracking-state';

function Prompt({ text, ...button }: { text: string; label: string; onPress: () => void }) {
  return (
    <Card>
      <Text variant="detail">{text}</Text>
      <Button small variant="soft" {...button} />
    </Card>
  );
}

/** Says why new reactions get no pin, and leads to where that can be changed. */
export function LocationNote() {
  const navigation = useNavigation();
  const user = useUser().data;
  const permission = useTracking((state) => state.permission);
  const openSystemSettings = useAction(() => locationSource.openSystemSettings()).run;

  if (!user) return null;
  if (!user.locationEnabled) {
    return (
      <Prompt
        text={t('map.location.switchedOff')}
        label={t('map.location.openSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    );
  }
  if (permission === 'denied' || permission === 'approximate') {
    return (
      <Prompt
        text={t(`map.location.${permission}`)}
        label={t('map.location.openSystemSettings')}
        onPress={openSystemSettings}
      />
    );
  }
  return (
    permission === 'undetermined' && (
      <Text variant="footnote" tone="secondary" centered>
        {t('map.location.undetermined')}
      </Text>
    )
  );
}
