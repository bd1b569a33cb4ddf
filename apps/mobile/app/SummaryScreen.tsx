import { DEFAULT_INSIGHT_RANGE } from '@rdt/core';
import { useState } from 'react';

import { RangeControl } from '@/components/insights/page/RangeControl';
import { BackButton } from '@/components/shell/BarButtons';
import { Button, RowGroup, Screen, SwitchRow, Text } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useShareSummary } from '@/hooks/summary/use-share-summary';
import { t } from '@/lib/i18n';

export function SummaryScreen() {
  const dog = useActiveDog();
  const [weeks, setWeeks] = useState<number>(DEFAULT_INSIGHT_RANGE);
  const [withNotes, setWithNotes] = useState(false);
  const share = useShareSummary(dog, weeks, withNotes);
  return (
    <Screen
      title={t('summary.title')}
      leading={<BackButton />}
      footer={
        <Button
          icon="file-pdf-box"
          label={t('summary.make')}
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <Text tone="secondary">{t('summary.intro', { name: dog.name })}</Text>
      <RangeControl weeks={weeks} onWeeks={setWeeks} />
      <RowGroup>
        <SwitchRow title={t('summary.withNotes')} value={withNotes} onChange={setWithNotes} />
      </RowGroup>
    </Screen>
  );
}
