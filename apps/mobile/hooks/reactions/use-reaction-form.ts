import { type Category, detailKey, notAfter, type Reaction, reactionSchema } from '@rdt/core';

import { useDogById } from '@/hooks/dogs/use-dogs';
import { useForm } from '@/hooks/forms/use-form';

import { useDetailSuggestions } from './use-suggestions';

/** A reaction's fields while they are edited, in the sheet or on the edit screen. */
export function useReactionForm(initial: Reaction) {
  const form = useForm(initial, (now) => notAfter(reactionSchema, ['occurredAt'], now));
  const { dogId, triggerCategory, triggerDetail, note } = form.values;
  const details = useDetailSuggestions(useDogById(dogId))(triggerCategory);
  const chosenDetail =
    details.find((detail) => detailKey(detail) === detailKey(triggerDetail ?? '')) ?? null;

  return {
    ...form,
    details,
    chosenDetail,
    /** What the owner typed, as opposed to tapped. */
    hasTypedText: Boolean(note?.trim() || (chosenDetail === null && triggerDetail?.trim())),
    /** A tapped detail belongs to the old category and goes with it. Typed text stays. */
    setCategory(category: Category) {
      if (category === triggerCategory) return;
      form.set({
        triggerCategory: category,
        ...(chosenDetail !== null && { triggerDetail: null }),
      });
    },
    setScore: (score: number) => form.set({ score, scoreSource: 'chosen' }),
  };
}

export type ReactionForm = ReturnType<typeof useReactionForm>;
