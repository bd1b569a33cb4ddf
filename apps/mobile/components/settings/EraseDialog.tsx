import { useState } from 'react';

import { Button, Dialog, Field } from '@/components/ui';
import { useLocker } from '@/hooks/account/use-locker';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { eraseAccount } from '@/stores/session-store';

const lettersOf = (text: string) => text.replace(/\s/g, '').toLowerCase();

/** Deletes all data and the account, once the owner has typed the word. */
export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { email } = useLocker();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const word = t('settings.erase.word');
  const confirmed = lettersOf(typed) === lettersOf(word);
  const erase = useAction(() => (confirmed ? eraseAccount(email) : setTried(true))).run;

  return (
    <Dialog
      title={t('settings.erase.title')}
      message={t('settings.erase.message', { email })}
      onClose={onClose}
    >
      <Field
        label={t('settings.erase.field', { word })}
        value={typed}
        error={tried && !confirmed ? t('settings.erase.notTyped', { word }) : undefined}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <Button accent="high" label={t('settings.erase.confirm')} onPress={erase} />
    </Dialog>
  );
}
