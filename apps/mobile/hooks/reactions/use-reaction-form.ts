import { isDatedAhead, notAfter, type Reaction, reactionSchema } from '@rdt/core';
import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';

export const NOWHERE = { lat: null, lng: null };

/** A reaction's fields while they are edited, in the sheet or on the edit screen. */
export function useReactionForm(initial: Reaction) {
  const form = useForm(initial, (now) => notAfter(reactionSchema, ['occurredAt'], now));
  const [wasAhead] = useState(() => isDatedAhead(initial, Date.now()));
  return {
    ...form,
    /** It was logged under a wrong clock, and cannot be saved until its time is corrected. */
    wasAhead,
    /** Where the phone was says nothing about another time, unless only the clock was wrong. */
    losesPosition: 'occurredAt' in form.changes && !wasAhead,
  };
}

export type ReactionForm = Pick<Form<Reaction>, 'values' | 'errors' | 'set'>;
