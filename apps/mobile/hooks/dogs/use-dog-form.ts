import { type Dog, dogFormSchema, editedAt } from '@rdt/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { editSlot, newSlot, useEditor } from '@/hooks/forms/use-editor';
import { useForm } from '@/hooks/forms/use-form';
import { showFailure } from '@/hooks/ui/use-action';
import { saveDog } from '@/lib/db/dogs';
import { sweepPhotos } from '@/lib/photos/sweep-photos';
import { phoneDate, phoneStamp } from '@/lib/time/phone-clock';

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
  const form = useForm(initial, (now) => dogFormSchema(phoneDate(now)));

  const slot = existing ? editSlot('dog', existing) : newSlot('dog', null);
  const editor = useEditor(form, slot, async (dog) => {
    await write((db) => saveDog(db, { ...dog, updatedAt: editedAt(dog.updatedAt, phoneStamp()) }));
    if (!existing) switchDog(dog.id);
    onSaved?.();
    await sweepPhotos(locker).catch(showFailure);
  });

  return { form, editor };
}
