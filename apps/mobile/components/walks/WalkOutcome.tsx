import type { WalkTimes } from '@rdt/core';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Card, Hairline, Inline, Stack, Text } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useLargeText } from '@/hooks/ui/use-large-text';
import type { WalkWithReactions } from '@/hooks/walks/use-walks';
import { t } from '@/lib/i18n';
import { describeOutcome } from '@/lib/i18n/describe-walk';
import { formatWalkLength } from '@/lib/i18n/format';
import { size } from '@/theme';

import { WalkFigures } from './WalkFigures';

function DogOutcome({ walk, reactions }: WalkWithReactions) {
  const dog = useDogById(walk.dogId);
  const largeText = useLargeText();
  return (
    <Inline gap="md">
      {!largeText && <DogAvatar dog={dog} size={size.target} />}
      <Stack gap="none" fill>
        <Text variant="footnoteStrong" tone="secondary">
          {dog.name}
        </Text>
        <Text variant="bodyStrong">{describeOutcome(reactions)}</Text>
      </Stack>
    </Inline>
  );
}

/** What the walk came to for each dog on it, over the figures of them all. */
export function WalkOutcome({ times, walks }: { times: WalkTimes; walks: WalkWithReactions[] }) {
  return (
    <Card>
      {walks.map((each) => (
        <DogOutcome key={each.walk.id} {...each} />
      ))}
      <Hairline />
      <WalkFigures
        time={{ label: t('walks.duration'), value: formatWalkLength(times) }}
        reactions={walks.flatMap(({ reactions }) => reactions)}
      />
    </Card>
  );
}
