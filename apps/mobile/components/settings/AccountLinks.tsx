import { useState } from 'react';

import { Button, Stack, Text } from '@/components/ui';
import { useLocker } from '@/hooks/account/use-locker';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { t } from '@/lib/i18n';

import { EraseDialog } from './EraseDialog';

/** The ways out of an account that has no dog, and so cannot reach Settings. */
export function AccountLinks() {
  const { email } = useLocker();
  const signOut = useSignOut();
  const [erasing, setErasing] = useState(false);
  return (
    <Stack gap="none">
      <Text variant="footnote" tone="secondary" centered>
        {t('settings.signedInAs', { email })}
      </Text>
      <Button variant="plain" small label={t('settings.signOut.action')} onPress={signOut} />
      <Button
        variant="plain"
        small
        label={t('settings.erase.action')}
        onPress={() => setErasing(true)}
      />
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </Stack>
  );
}
