import type { Comparison, Figures, MedianRecovery, Selection, Sides } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { VerdictText } from '@/lib/i18n/describe-change';
import { formatRate, formatRecovery } from '@/lib/i18n/format';
import { formatNamed, formatShare } from '@/lib/i18n/format-insights';
import { space } from '@/theme';

import { Pair, scoreSides, type Side } from '../page/Pair';
import { VerdictBand } from './VerdictBand';

const SIDES = ['earlier', 'recent'] as const;
type SideName = (typeof SIDES)[number];

type Measures = Comparison & { recovery?: Sides<MedianRecovery> | null };

const calmOnes = (selection: Selection): Selection =>
  selection.kind === 'days' ? { ...selection, band: 'calm' } : selection;

/** Each measure's name and sides. One that is zero on both sides is left out. */
function measuresOf(comparison: Measures, labels: Sides<string>): [string, Side[]][] {
  const { earlier, recent, withoutPractice, perWalk, recovery } = comparison;
  const scores = (of: Sides<Figures>) =>
    scoreSides([labels.earlier, of.earlier], [labels.recent, of.recent]);
  const measures: [string, Side[]][] = [[t('change.measure.score'), scores(comparison)]];
  function add(
    title: string,
    figureOf: (side: SideName) => Pick<Side, 'shown' | 'basis' | 'selection'>,
  ) {
    const sides = SIDES.map((side) => {
      const figure = figureOf(side);
      return { ...figure, label: labels[side], spoken: formatNamed(title, figure.shown), title };
    });
    measures.push([title, sides]);
  }

  if (withoutPractice) measures.push([t('change.measure.real'), scores(withoutPractice)]);
  if (earlier.calm + recent.calm > 0) {
    add(t('change.measure.calm'), (side) => {
      const { calm, count, calmShare, selection } = comparison[side];
      const basis = t('change.measure.calmOf', { calm, count });
      return { shown: formatShare(calmShare), basis, selection: calmOnes(selection) };
    });
  }
  if (perWalk && perWalk.earlier.count + perWalk.recent.count > 0) {
    add(t('change.measure.perWalk'), (side) => {
      const { count, rate, selection } = perWalk[side];
      const walks = t('walks.count', { count: comparison[side].walks });
      return {
        shown: formatRate(rate),
        basis: t('change.measure.inWalks', { count, walks }),
        selection,
      };
    });
  }
  if (recovery) {
    add(t('change.measure.recovery'), (side) => {
      const { median, count, selection } = recovery[side];
      return {
        shown: formatRecovery(median),
        basis: t('insights.recovery.times', { count }),
        selection,
      };
    });
  }
  return measures;
}

interface Props {
  words: VerdictText;
  comparison: Measures;
  labels: Sides<string>;
}

/** A verdict over every measure of its two periods. */
export function ComparisonCard({ words, comparison, labels }: Props) {
  const hasLogs = comparison.earlier.count + comparison.recent.count > 0;
  return (
    <RowGroup>
      <View>
        <VerdictBand {...words} alone={!hasLogs} />
        {hasLogs && (
          <Stack gap="md" style={styles.measures}>
            {measuresOf(comparison, labels).map(([name, sides], index) => (
              <Stack key={name} gap="snug">
                <Text variant="detailStrong">{name}</Text>
                <Pair sides={sides} minor={index > 0} />
              </Stack>
            ))}
          </Stack>
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ measures: { padding: space.lg } });
