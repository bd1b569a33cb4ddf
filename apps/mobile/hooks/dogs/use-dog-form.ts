import { type Dog, dogFormSchema } from '@rdt/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useForm } from '@/hooks/forms/use-form';
import { showFailure, useAction } from '@/hooks/ui/use-action';
import { saveDog } from '@/lib/db/dogs';
import { sweepPhotos } from '@/lib/photos/sweep-photos';
import { phoneStamp } from '@/lib/time/phone-clock';

import { useSwitchDog } from './use-dogs';

function blankDog(): Dog {
  const now = phoneStamp();
  return {
    id: randomUUID(),
    name: '',
    breed: null,
    birthDate: null,
    sex: 'unknown',
    photoUri: null,
    knownTriggers: [],
    thresholdNotes: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Edits `existing` or, with null, creates a dog and makes it the active one. */
export function useDogForm(existing: Dog | null, onSaved?: () => void) {
  const locker = useLocker();
  const write = useDbWrite();
  const switchDog = useSwitchDog();
  const [initial] = useState(() => existing ?? blankDog());
  const form = useForm(initial, (now) => dogFormSchema(phoneStamp(now).slice(0, 10)));

  const save = useAction(
    async () => {
      const dog = form.check();
      if (!dog) return;
      await write((db) => saveDog(db, { ...dog, updatedAt: phoneStamp() }));
      if (!existing) switchDog(dog.id);
      onSaved?.();
      await sweepPhotos(locker).catch(showFailure);
    },
    { inline: true },
  );

  return { form, save };
}
