import type { Day } from '@rdt/core';

import type { Draft } from '../db/drafts';
import { t } from '.';
import { formatDayAndTime, formatTrigger, joinFacts } from './format';

function describeEntered(draft: Draft): string {
  switch (draft.kind) {
    case 'reaction':
      return joinFacts(
        draft.isNew ? formatTrigger(draft.form) : draft.form.triggerDetail,
        draft.form.note,
      );
    case 'walk':
      return joinFacts(draft.form.weatherFeel, draft.form.note);
    case 'dog':
      return joinFacts(draft.form.name, draft.form.thresholdNotes);
    case 'event':
      return joinFacts(draft.form.label, draft.form.note);
  }
}

/** Which form a draft is of, and enough of its words for the owner to know it again. */
export const describeDraft = (draft: Draft, today: Day) => ({
  what: joinFacts(
    t(`drafts.${draft.isNew ? 'new' : 'edit'}.${draft.kind}`),
    draft.kind === 'reaction' && draft.isNew && formatDayAndTime(draft.form.occurredAt, today),
  ),
  entered: describeEntered(draft),
});
