import { Button, EmptyState, Screen } from '@/components/ui';
import { askToSignOut } from '@/hooks/account/use-sign-out';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { repairAccount } from '@/stores/session-store';

/** Takes the place of every screen once the log's file turns out to be damaged. */
export function DamagedScreen({ email }: { email: string }) {
  const repair = useAction(() => repairAccount(email));
  const signOut = useAction(() => askToSignOut(email));
  return (
    <Screen
      title={t('errors.repair.title')}
      footer={<Button label={t('errors.repair.action')} busy={repair.busy} onPress={repair.run} />}
    >
      <EmptyState
        icon="database-alert"
        message={t('errors.repair.cause')}
        hint={t('errors.repair.plan')}
      >
        <Button
          variant="plain"
          small
          label={t('settings.signOut.action')}
          disabled={repair.busy}
          onPress={signOut.run}
        />
      </EmptyState>
    </Screen>
  );
}
