import { Button, Card, Text } from '@/components/ui';
import type { DeletionState } from '@/hooks/auth/use-owed-deletion';
import { useAnnounce } from '@/hooks/ui/use-announce';
import { t } from '@/lib/i18n';

/** What became of an erased account on the server. It stays through every step of signing in. */
export function DeletionNote({ state, onRetry }: { state: DeletionState; onRetry: () => void }) {
  const text = t(`auth.deletion.${state}`);
  useAnnounce(text);
  return (
    <Card>
      <Text role="status" variant="detail">
        {text}
      </Text>
      {state === 'unreached' && (
        <Button small variant="soft" label={t('common.retry')} onPress={onRetry} />
      )}
    </Card>
  );
}
