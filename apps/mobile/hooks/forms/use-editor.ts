import { useAction } from '@/hooks/ui/use-action';

import { type DraftSlot, useDraft } from './use-draft';
import type { Form } from './use-form';

/** The draft of a change to a saved record. */
export const editSlot = (
  kind: DraftSlot['kind'],
  { id, dogId = id }: { id: string; dogId?: string },
): DraftSlot => ({ kind, id, dogId, isNew: false });

/** The draft of a new record. Each dog has one of each kind, which the form opens on. */
export const newSlot = (kind: DraftSlot['kind'], dogId: string | null): DraftSlot => ({
  kind,
  id: `new ${dogId}`,
  dogId,
  isNew: true,
});

/** A form's draft and its Save. `store` is given the checked record, and then leaves the screen. */
export function useEditor<Values extends object>(
  form: Form<Values>,
  slot: DraftSlot,
  store: (record: Values) => Promise<unknown>,
) {
  const draft = useDraft(form, slot);
  const save = useAction(
    async () => {
      const record = form.check();
      if (!record) return;
      await store(record);
      draft.drop();
    },
    { inline: true },
  );
  return { draft, save, errors: form.errors };
}

export type Editor = Omit<ReturnType<typeof useEditor>, 'errors'> & {
  errors: Partial<Record<string, string>>;
};
