import { type DogEvent, eventFormSchema } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { useUndoable } from '@/hooks/data/use-undoable';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { editSlot, newSlot, useEditor } from '@/hooks/forms/use-editor';
import { useForm } from '@/hooks/forms/use-form';
import { useAction } from '@/hooks/ui/use-action';
import { deleteEvent, readEvent, saveEvent } from '@/lib/db/events';
import { t } from '@/lib/i18n';
import { phoneDate, phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';

/** Null if it has been deleted. */
export const useEvent = (id: string) => useDbQuery(queryKeys.event(id), (db) => readEvent(db, id));

const blankEvent = (dogId: string): DogEvent => ({
  id: randomUUID(),
  dogId,
  date: phoneDate(),
  kind: 'other',
  label: '',
  note: null,
  updatedAt: phoneStamp(),
});

/** Edits `existing` or, with null, adds an event for the active dog. */
export function useEventForm(existing: DogEvent | null) {
  const { goBack } = useNavigation();
  const dogId = useActiveDog().id;
  const write = useDbWrite();
  const confirm = useUndoable();
  const [initial] = useState(() => existing ?? blankEvent(dogId));
  const form = useForm(initial, (now) => eventFormSchema(phoneDate(now)));

  const slot = existing ? editSlot('event', existing) : newSlot('event', dogId);
  const editor = useEditor(form, slot, async (event) => {
    await write((db) => saveEvent(db, event, phoneStamp()));
    goBack();
    showNotice({ message: t('events.saved') });
  });

  // The screen goes back by itself once its record is gone.
  const remove = useAction(async () => {
    await write((db) => deleteEvent(db, initial.id));
    confirm({ message: t('events.deleted') }, (db) => saveEvent(db, initial, phoneStamp()));
  });

  return { form, editor, remove: remove.run };
}
