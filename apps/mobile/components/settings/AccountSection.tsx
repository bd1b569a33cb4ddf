import { useState } from 'react';

import { Row, RowGroup, Section } from '@/components/ui';
import { useLocker } from '@/hooks/account/use-locker';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useDogRemoval } from '@/hooks/dogs/use-dog-removal';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { t } from '@/lib/i18n';
import { ask } from '@/stores/question-store';

import { EraseDialog } from './EraseDialog';

const DESTRUCTIVE = { accent: 'high', tone: 'high', chevron: false } as const;

export function AccountSection() {
  const { email } = useLocker();
  const dogs = useDogs();
  const deleteDog = useDogRemoval();
  const signOut = useSignOut();
  const [erasing, setErasing] = useState(false);

  async function chooseDogToDelete() {
    const choices = dogs.map(({ id, name }) => ({ answer: id, label: name, destructive: true }));
    const id =
      dogs.length > 1 ? await ask({ title: t('settings.whichDog'), choices }) : dogs[0]?.id;
    const dog = dogs.find((each) => each.id === id);
    if (dog) await deleteDog(dog);
  }

  return (
    <Section title={t('settings.account')} footnote={t('settings.signedInAs', { email })}>
      <RowGroup>
        <Row icon="logout" title={t('settings.signOut.action')} chevron={false} onPress={signOut} />
        <Row
          {...DESTRUCTIVE}
          icon="paw-off"
          title={t('settings.deleteDog')}
          onPress={chooseDogToDelete}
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
