import { MenuButton } from '@/components/shell/BarButtons';
import { Card, Screen, Text } from '@/components/ui';
import { t } from '@/lib/i18n';

export function TrainersScreen() {
  return (
    <Screen title={t('trainers.title')} leading={<MenuButton />}>
      <Card>
        <Text>{t('trainers.plan')}</Text>
        <Text tone="secondary">{t('trainers.meanwhile')}</Text>
      </Card>
    </Screen>
  );
}
