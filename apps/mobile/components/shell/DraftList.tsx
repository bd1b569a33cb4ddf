import { Button, Card, Inline, Stack, Text } from '@/components/ui';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { type Draft, useDraftActions, useDrafts } from '@/hooks/forms/use-drafts';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { describeDraft } from '@/lib/i18n/describe-draft';
import { joinFacts } from '@/lib/i18n/format';

function DraftCard({ draft }: { draft: Draft }) {
  const dogs = useDogs();
  const { resume, discard } = useDraftActions(draft);
  const { what, entered } = describeDraft(draft, useToday());
  const name = dogs.length > 1 && dogs.find(({ id }) => id === draft.dogId)?.name;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="bodyStrong" heading={2}>
          {t('drafts.title')}
        </Text>
        <Text variant="footnote" tone="secondary">
          {joinFacts(name, what)}
        </Text>
        {entered ? <Text numberOfLines={2}>{entered}</Text> : null}
      </Stack>
      <Inline wrap>
        <Button variant="soft" small label={t('drafts.resume')} onPress={resume} />
        <Button variant="plain" small label={t('drafts.discard')} onPress={discard} />
      </Inline>
    </Card>
  );
}

/** Offers back each form that was left with unsaved input. */
export function DraftList() {
  return useDrafts().map((draft) => <DraftCard key={`${draft.kind} ${draft.id}`} draft={draft} />);
}
