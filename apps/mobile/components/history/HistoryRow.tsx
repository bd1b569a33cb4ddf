import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { Button, Row, Stack, Text } from '@/components/ui';
import type { HistoryEntry } from '@/hooks/history/use-history';
import { t } from '@/lib/i18n';
import { formatDate, joinFacts } from '@/lib/i18n/format';
import { eventIcons, space } from '@/theme';

import { RowMarks } from './RowMarks';
import { WalkRow } from './WalkRow';

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const navigation = useNavigation();
  const when = entry.isFuture ? formatDate(entry.day) : undefined;

  function edit() {
    if (entry.kind === 'event') navigation.navigate('EventForm', { eventId: entry.id });
    else if (entry.kind === 'reaction')
      navigation.navigate('ReactionForm', { reactionId: entry.id });
    else navigation.navigate(entry.state === 'active' ? 'Walk' : 'WalkForm', { walkId: entry.id });
  }

  return (
    <>
      {entry.kind === 'reaction' && <ReactionRow reaction={entry} when={when} />}
      {entry.kind === 'walk' && <WalkRow walk={entry} when={when} />}
      {entry.kind === 'event' && (
        <Row
          icon={eventIcons[entry.eventKind]}
          title={entry.label}
          detail={joinFacts(when, t('history.event'), t(`events.kind.${entry.eventKind}`))}
          trailing={<RowMarks note={entry.note} />}
          onPress={edit}
        />
      )}
      {entry.isFuture && (
        <Stack style={styles.offer}>
          <Text variant="footnote" tone="secondary">
            {t('history.future.hint')}
          </Text>
          <Button small variant="soft" label={t('history.future.correct')} onPress={edit} />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
