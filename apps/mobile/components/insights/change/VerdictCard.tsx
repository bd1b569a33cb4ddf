import type { CategoryChange, Change, LongView } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Row, RowGroup } from '@/components/ui';
import { t } from '@/lib/i18n';
import { describeChange, describeLongView } from '@/lib/i18n/describe-change';
import { formatAverage, joinFacts } from '@/lib/i18n/format';
import { formatShift, joinSentences } from '@/lib/i18n/format-insights';
import { space } from '@/theme';

import { Pair, scoreSides } from '../page/Pair';
import { VerdictBand } from './VerdictBand';

interface Props {
  change: Change | CategoryChange;
  longView: LongView | null;
}

function LongViewRow({
  change,
  longView,
  onPress,
}: Props & { longView: LongView; onPress: () => void }) {
  const { icon, accent, answer, strength } = describeLongView(longView);
  const value = formatShift(longView, longView.verdict);
  // Without this, the last four weeks would seem to have two averages.
  const practice = change.recent.count !== longView.recent.count && t('change.longView.noPractice');
  return (
    <Row
      title={answer}
      detail={joinFacts(strength, practice)}
      {...{ icon, accent, value, onPress }}
    />
  );
}

/** The lead of Insights and of a trigger's page: how it is going lately, and since the start. */
export function VerdictCard({ change, longView }: Props) {
  const navigation = useNavigation();
  const category = 'category' in change ? change.category : undefined;
  const open = () => navigation.navigate('Breakdown', { topic: 'change', category });
  const { verdict, earlier, recent } = change;
  const words = describeChange(change);
  const hasVerdict = verdict.kind !== 'none';
  // A trigger's page has its averages in words, to leave the first screenful to what it leads with.
  const averages =
    hasVerdict &&
    category !== undefined &&
    t('change.averages', {
      earlier: formatAverage(earlier.average),
      recent: formatAverage(recent.average),
    });
  return (
    <RowGroup>
      <View>
        <VerdictBand
          {...words}
          note={joinSentences(averages, words.note)}
          alone={!longView && !(hasVerdict && !category)}
          onPress={open}
        />
        {hasVerdict && !category && (
          <View style={styles.averages}>
            <Pair
              sides={scoreSides(
                [t('change.side.earlier'), earlier],
                [t('change.side.recent'), recent],
              )}
            />
          </View>
        )}
      </View>
      {longView && <LongViewRow change={change} longView={longView} onPress={open} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  averages: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
