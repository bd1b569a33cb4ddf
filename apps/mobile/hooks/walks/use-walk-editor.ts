import { blankWalk, enteredWalkSchema, instantOf, minutesAfter, type Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { useUndoable } from '@/hooks/data/use-undoable';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { editSlot, newSlot, useEditor } from '@/hooks/forms/use-editor';
import { type Form, useForm } from '@/hooks/forms/use-form';
import { useToday } from '@/hooks/time/use-clock';
import { readOverlap, saveWalks, undoTrimming } from '@/lib/db/walk-edits';
import { t } from '@/lib/i18n';
import { describeOverlap } from '@/lib/i18n/describe-walk';
import { phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';
import { noteRefusal } from '@/stores/refusal-store';

/** How a walk went for one dog. Dogs that walked together share the rest of the form. */
export type WalkRating = Pick<Walk, 'isWin' | 'overallScore'>;

/** A walk, and by their ids the ratings of the walks alongside it. */
export type WalkEntry = Walk & { ratings: Partial<Record<string, WalkRating>> };

function recordsOf({ ratings, ...walk }: WalkEntry, alongside: readonly Walk[]): Walk[] {
  const { startedAt, endedAt, weatherFeel, note } = walk;
  const shared = { startedAt, endedAt, weatherFeel, note };
  return [walk, ...alongside.map((other) => ({ ...other, ...shared, ...ratings[other.id] }))];
}

/** The form with one more rule, which needs the log: its times may not run into another walk. */
function useWithoutOverlap(form: Form<WalkEntry>, alongside: readonly Walk[]): Form<WalkEntry> {
  const { id, startedAt, endedAt } = form.values;
  const other = useDbQuery(queryKeys.overlap(id, startedAt, endedAt, alongside.length), (db) =>
    readOverlap(db, recordsOf(form.values, alongside)),
  ).data;
  const { name } = useDogById(other?.dogId ?? null);
  const today = useToday();
  const [wasRefused, setWasRefused] = useState(false);
  if (!other) return form;

  const field = instantOf(other.startedAt) <= instantOf(startedAt) ? 'startedAt' : 'endedAt';
  const overlap = wasRefused && { [field]: describeOverlap(other, name, today) };
  return {
    ...form,
    errors: { ...overlap, ...form.errors },
    check() {
      form.check();
      setWasRefused(true);
      noteRefusal();
      return undefined;
    },
  };
}

interface Options {
  isNew?: boolean;
  /** The summary after "End walk" leads to Home. */
  leadsHome?: boolean;
  alongside?: readonly Walk[];
}

/** The form of a finished walk, with its draft and its Save. */
export function useWalkEditor(walk: Walk, { isNew, leadsHome, alongside = [] }: Options) {
  const navigation = useNavigation();
  const write = useDbWrite();
  const confirm = useUndoable();
  const form = useWithoutOverlap(
    useForm<WalkEntry>({ ...walk, ratings: {} }, (now) =>
      enteredWalkSchema<WalkEntry>(isNew ? null : walk, now),
    ),
    alongside,
  );

  const slot = isNew ? newSlot('walk', walk.dogId) : editSlot('walk', walk);
  const editor = useEditor(form, slot, async (entry) => {
    const trimmed = await write((db) => saveWalks(db, recordsOf(entry, alongside), phoneStamp()));
    navigation.goBack();
    if (leadsHome) navigation.navigate('Home');
    if (trimmed.length === 0) return showNotice({ message: t('walks.saved') });
    confirm({ message: t('walks.trimmed') }, (db) => undoTrimming(db, trimmed, phoneStamp()));
  });
  return { form, editor };
}

/** Opens on the half hour that has just gone. */
export function usePastWalkEditor(dogId: string) {
  const [walk] = useState(() => {
    const now = phoneStamp();
    const [startedAt, endedAt] = [minutesAfter(now, -30), minutesAfter(now, 0)];
    return blankWalk({ id: randomUUID(), dogId, startedAt, endedAt });
  });
  return useWalkEditor(walk, { isNew: true });
}
