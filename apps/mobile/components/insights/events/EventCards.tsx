import type { EventCard } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Loaded, Row, RowGroup, Stack, Text } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useEventCards } from '@/hooks/insights/use-insights';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { describeEventCard } from '@/lib/i18n/describe-event-card';
import { formatDate, joinFacts } from '@/lib/i18n/format';
import { joinLines } from '@/lib/i18n/format-insights';
import { eventIcons } from '@/theme';

import { ComparisonCard } from '../change/ComparisonCard';
import { PageTitle } from '../page/PageTitle';
import { ShowMore } from '../page/ShowMore';
import { AddEventRow } from './EventRows';

function BeforeAndSince({ card }: { card: EventCard }) {
  const navigation = useNavigation();
  const { id, kind, label, day, note } = card.event;
  return (
    <Stack>
      <RowGroup>
        <Row
          icon={eventIcons[kind]}
          title={label}
          detail={joinLines(joinFacts(t(`events.kind.${kind}`), formatDate(day)), note)}
          value={t('common.edit')}
          onPress={() => navigation.navigate('EventForm', { eventId: id })}
        />
      </RowGroup>
      <ComparisonCard
        words={describeEventCard(card, useToday())}
        comparison={card}
        labels={{ earlier: t('change.side.before'), recent: t('change.side.since') }}
      />
    </Stack>
  );
}

/** One event's before-and-since card, or every event's. */
export function EventCards({ eventId }: { eventId?: string }) {
  const query = useEventCards(useActiveDog().id, eventId);
  return (
    <>
      <PageTitle>{t('change.event.question')}</PageTitle>
      <Loaded query={query}>
        {(cards) => (
          <Stack gap="xl">
            <ShowMore items={cards} first={3}>
              {(shown) => shown.map((card) => <BeforeAndSince key={card.event.id} card={card} />)}
            </ShowMore>
            {cards.length > 0 ? (
              <Text variant="footnote" tone="secondary">
                {t('change.event.footnote')}
              </Text>
            ) : (
              <RowGroup>
                <AddEventRow isFirst />
              </RowGroup>
            )}
          </Stack>
        )}
      </Loaded>
    </>
  );
}
