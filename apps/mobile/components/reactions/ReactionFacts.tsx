import type { Reaction } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { PlaceMap } from '@/components/map/PlaceMap';
import { Row, RowGroup } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatBehaviour, formatDayAndTime, formatDistanceBand } from '@/lib/i18n/format';

/** The fields of a reaction that fit on a row, and its place. Empty ones are left out. */
export function ReactionFacts({ reaction }: { reaction: Reaction }) {
  const navigation = useNavigation();
  const { walkId } = reaction;
  const facts = [
    [t('reactions.dog'), useDogById(reaction.dogId).name],
    [t('reactions.when.label'), formatDayAndTime(reaction.occurredAt, useToday())],
    [t('reactions.detail'), reaction.triggerDetail],
    [t('reactions.distance'), formatDistanceBand(reaction.distanceBand)],
    [t('reactions.behaviours'), reaction.behaviours.map(formatBehaviour).join(', ')],
  ] as const;
  return (
    <>
      <RowGroup>
        {facts
          .map(([title, value]) => value && <Row key={title} title={title} value={value} />)
          .filter(Boolean)}
        <Row
          title={t('reactions.walk')}
          value={t(walkId ? 'reactions.onWalk' : 'reactions.noWalk')}
          onPress={walkId ? () => navigation.navigate('Walk', { walkId }) : undefined}
        />
      </RowGroup>
      <PlaceMap reaction={reaction} />
    </>
  );
}
