import { BackButton } from '@/components/shell/BarButtons';
import { Card, Screen, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';

const TOPICS = ['stays', 'signIn', 'location', 'sharing', 'deleting'] as const;

export function PrivacyScreen() {
  return (
    <Screen title={t('privacy.title')} leading={<BackButton />}>
      <Card>
        <Stack gap="lg">
          {TOPICS.map((topic) => (
            <Stack key={topic} gap="xs">
              <Text variant="bodyStrong" heading={2}>
                {t(`privacy.${topic}.title`)}
              </Text>
              <Text variant="detail" tone="secondary">
                {t(`privacy.${topic}.text`)}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Card>
    </Screen>
  );
}
