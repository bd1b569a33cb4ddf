import type { Day, Dog } from '@rdt/core';

import type { Summary } from '../db/summary';
import { type Content, html } from './markup';

export interface SummaryPage {
  dog: Dog;
  summary: Summary;
  today: Day;
  withNotes: boolean;
}

/** The one way in which a note gets onto the page. */
export const noteOf = (note: string | null, { withNotes }: SummaryPage): Content =>
  withNotes && note && html`<p class="note">${note}</p>`;
