import { Button, EmptyState, Screen } from '@/components/ui';
import { t } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';

export function CannotOpen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <Screen
      title={t('errors.cannotOpen')}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <EmptyState
        icon="database-alert"
        message={describeError(error)}
        hint={t('errors.cannotOpenHint')}
      />
    </Screen>
  );
}
