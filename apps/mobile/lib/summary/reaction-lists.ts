import { type Reaction, readStamp, snapOrBite } from '@rdt/core';

import { t } from '../i18n';
import {
  formatBehaviour,
  formatDate,
  formatDistanceBand,
  formatRecovery,
  formatTrigger,
  formatWallTime,
  joinFacts,
} from '../i18n/format';
import { type Content, html, paragraph, section, table } from './markup';
import { noteOf, type SummaryPage } from './page';

function reactionTable(reactions: readonly Reaction[], page: SummaryPage): Content {
  const columns = ['when', 'score', 'happened', 'recovery'] as const;
  const rows = reactions.map((reaction) => {
    const { occurredAt, distanceBand, behaviours, recoveryMinutes } = reaction;
    const grave = snapOrBite(behaviours);
    const facts = joinFacts(
      formatTrigger(reaction),
      distanceBand !== 'unknown' && formatDistanceBand(distanceBand),
      behaviours
        .filter((each) => each !== grave)
        .map(formatBehaviour)
        .join(', '),
      reaction.isPractice && t('summary.wasPractice'),
    );
    return [
      `${formatDate(readStamp(occurredAt).day)}, ${formatWallTime(occurredAt)}`,
      reaction.scoreSource === 'preset' ? t('summary.unconfirmed') : reaction.score,
      [grave && html`<b>${formatBehaviour(grave)}:</b> `, facts, noteOf(reaction.note, page)],
      recoveryMinutes === null ? t('common.none') : formatRecovery(recoveryMinutes),
    ];
  });
  return table(
    columns.map((column) => t(`summary.column.${column}`)),
    rows,
  );
}

export function snapsAndBites(page: SummaryPage) {
  const { snapsAndBites: found, earlierSnapsAndBites: count } = page.summary;
  return section(
    t('summary.snapsAndBites'),
    found.length > 0 ? reactionTable(found, page) : paragraph(t('summary.noSnapsOrBites')),
    count > 0 && paragraph(t('summary.earlierSnapsAndBites', { count })),
  );
}

export const hardest = (page: SummaryPage) =>
  page.summary.hardest.length > 0 &&
  section(t('summary.hardest'), reactionTable(page.summary.hardest, page));
