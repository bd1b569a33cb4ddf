import type { EventCard } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Section } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { describeEventCard, hintAtDoubts } from '@/lib/i18n/describe-event-card';
import { joinFacts } from '@/lib/i18n/format';
import { formatShift, joinLines } from '@/lib/i18n/format-insights';
import { eventIcons } from '@/theme';

const SHOWN = 2;
/** One more than is shown tells whether there are others. */
export const EVENTS_TO_READ = SHOWN + 1;

function EventRow({ card }: { card: EventCard }) {
  const navigation = useNavigation();
  const { event, verdict } = card;
  const { accent, answer, strength } = describeEventCard(card, useToday());
  return (
    <Row
      icon={eventIcons[event.kind]}
      accent={accent}
      title={event.label}
      detail={joinLines(answer, joinFacts(strength, hintAtDoubts(card)))}
      value={verdict.kind === 'none' ? undefined : formatShift(card, verdict)}
      onPress={() => navigation.navigate('Breakdown', { topic: 'events', eventId: event.id })}
    />
  );
}

export function AddEventRow({ isFirst }: { isFirst: boolean }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="plus"
      tone="tint"
      title={t('events.add')}
      detail={isFirst ? t('change.event.invitation') : undefined}
      chevron={false}
      onPress={() => navigation.navigate('EventForm', { eventId: null })}
    />
  );
}

/** The latest events, each with how it has gone since, and the way to add one. */
export function EventRows({ cards }: { cards: EventCard[] }) {
  const navigation = useNavigation();
  return (
    <Section title={t('change.event.question')}>
      <RowGroup>
        {cards.slice(0, SHOWN).map((card) => (
          <EventRow key={card.event.id} card={card} />
        ))}
        {cards.length > SHOWN && (
          <Row
            icon="flag-triangle"
            title={t('change.event.all')}
            onPress={() => navigation.navigate('Breakdown', { topic: 'events' })}
          />
        )}
        <AddEventRow isFirst={cards.length === 0} />
      </RowGroup>
    </Section>
  );
}
