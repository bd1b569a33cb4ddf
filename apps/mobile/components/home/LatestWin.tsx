import type { Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatDayAndTime, joinFacts } from '@/lib/i18n/format';

import { Spotlight } from './Spotlight';

const LONGEST_QUOTE = 120;

/** The start of the owner's note, cut between two words. */
function quoteOf(note: string): string {
  const line = note.replace(/\s+/g, ' ');
  if (line.length <= LONGEST_QUOTE) return line;
  return `${[...line].slice(0, LONGEST_QUOTE).join('').replace(/ \S*$/, '')}…`;
}

export function LatestWin({
  walk,
  name,
}: {
  walk: Pick<Walk, 'id' | 'startedAt' | 'note'>;
  name: string;
}) {
  const navigation = useNavigation();
  return (
    <Spotlight
      icon="star"
      accent="calm"
      label={joinFacts(t('home.win.label'), formatDayAndTime(walk.startedAt, useToday()))}
      sentence={t('home.win.sentence')}
      detail={
        walk.note
          ? t('home.win.quote', { note: quoteOf(walk.note) })
          : t('home.win.goodWalk', { name })
      }
      onPress={() => navigation.navigate('Walk', { walkId: walk.id })}
    />
  );
}
