import { useState } from 'react';

import { Row, RowGroup, Section } from '@/components/ui';
import { useLocker } from '@/hooks/account/use-locker';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useDogRemoval } from '@/hooks/dogs/use-dog-removal';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { t } from '@/lib/i18n';

import { EraseDialog } from './EraseDialog';

const DESTRUCTIVE = { accent: 'high', tone: 'high', chevron: false } as const;

export function AccountSection() {
  const { email } = useLocker();
  const dogs = useDogs();
  const deleteDog = useDogRemoval();
  const signOut = useSignOut();
  const [erasing, setErasing] = useState(false);

  return (
    <Section title={t('settings.account')} footnote={t('settings.signedInAs', { email })}>
      <RowGroup>
        <Row icon="logout" title={t('settings.signOut.action')} chevron={false} onPress={signOut} />
        <Row
          {...DESTRUCTIVE}
          icon="paw-off"
          title={t('settings.deleteDog')}
          onPress={() => deleteDog(...dogs)}
        />
        <Row
          {...DESTRUCTIVE}
          icon="delete"
          title={t('settings.erase.action')}
          onPress={() => setErasing(true)}
        />
      </RowGroup>
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </Section>
  );
}
