import type { Dog } from '@rdt/core';

import { ForNextTime } from '@/components/home/ForNextTime';
import { Card, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';

/** What to keep in mind when setting off: the owner's own notes, and what the log suggests. */
export function Briefing({ dog }: { dog: Dog }) {
  return (
    <Card>
      {dog.thresholdNotes ? (
        <Stack gap="xs">
          <Text variant="bodyStrong" heading={2}>
            {t('dogs.thresholdNotes')}
          </Text>
          <Text variant="detail">{dog.thresholdNotes}</Text>
        </Stack>
      ) : null}
      <ForNextTime dogId={dog.id} bare />
    </Card>
  );
}
