import type { Reaction } from '@rdt/core';

import { Button, ButtonPair, Card, Section, Stack, Text } from '@/components/ui';
import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { useUndoable } from '@/hooks/data/use-undoable';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useToday } from '@/hooks/time/use-clock';
import { useAction } from '@/hooks/ui/use-action';
import { discardDraft, keepDraft, listDrafts } from '@/lib/db/drafts';
import { t } from '@/lib/i18n';
import { formatDayAndTime, joinFacts } from '@/lib/i18n/format';
import { openSheet } from '@/stores/sheet-store';

function DraftCard({ draft }: { draft: Reaction }) {
  const write = useDbWrite();
  const confirm = useUndoable();
  const discard = useAction(async () => {
    await write((db) => discardDraft(db, draft.id));
    confirm({ message: t('reactions.draft.discarded') }, (db) => keepDraft(db, draft));
  });
  return (
    <Card>
      <Stack gap="none">
        <Text variant="footnote" tone="secondary">
          {joinFacts(useDogById(draft.dogId).name, formatDayAndTime(draft.occurredAt, useToday()))}
        </Text>
        <Text numberOfLines={3}>{joinFacts(draft.triggerDetail, draft.note)}</Text>
      </Stack>
      <ButtonPair>
        <Button variant="plain" small label={t('reactions.draft.discard')} onPress={discard.run} />
        <Button
          variant="soft"
          small
          label={t('reactions.draft.resume')}
          onPress={() => openSheet({ reaction: draft, locating: null })}
        />
      </ButtonPair>
    </Card>
  );
}

/** Text that was typed into a sheet and not saved, for any dog. */
export function DraftList() {
  const drafts = useDbQuery(queryKeys.drafts, listDrafts).data;
  if (!drafts?.length) return null;
  return (
    <Section title={t('reactions.draft.title')}>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}
