import type { Comparison, MedianRecovery, Selection, Sides } from '@rdt/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { VerdictText } from '@/lib/i18n/describe-change';
import { formatRate, formatRecovery } from '@/lib/i18n/format';
import { formatShare } from '@/lib/i18n/format-insights';
import { space } from '@/theme';

import { Pair, scoreSide, type Side } from '../page/Pair';
import { VerdictBand } from './VerdictBand';

const SIDES = ['earlier', 'recent'] as const;

type Figure = Pick<Side, 'shown' | 'basis' | 'selection' | 'tone'>;
type Measures = Comparison & { recovery?: Sides<MedianRecovery> | null };

const calmOnes = (selection: Selection): Selection =>
  selection.kind === 'days' ? { ...selection, band: 'calm' } : selection;

/** What the average score cannot show. A measure that is zero on both sides is left out. */
function furtherMeasures(comparison: Measures) {
  const { earlier, recent, withoutPractice, perWalk, recovery } = comparison;
  const measures: [name: string, figureOf: (side: keyof Sides<unknown>) => Figure][] = [];
  if (withoutPractice) {
    measures.push([t('change.measure.real'), (side) => scoreSide(side, withoutPractice[side])]);
  }
  if (earlier.calm + recent.calm > 0) {
    measures.push([
      t('change.measure.calm'),
      (side) => {
        const { calm, count, calmShare, selection } = comparison[side];
        const basis = t('change.measure.calmOf', { calm, count });
        return { shown: formatShare(calmShare), basis, selection: calmOnes(selection) };
      },
    ]);
  }
  if (perWalk && perWalk.earlier.count + perWalk.recent.count > 0) {
    measures.push([
      t('change.measure.perWalk'),
      (side) => {
        const { count, rate, selection } = perWalk[side];
        const walks = t('walks.count', { count: comparison[side].walks });
        const basis = t('change.measure.inWalks', { count, walks });
        return { shown: formatRate(rate), basis, selection };
      },
    ]);
  }
  if (recovery) {
    measures.push([
      t('change.measure.recovery'),
      (side) => {
        const { median, count, selection } = recovery[side];
        const basis = t('insights.recovery.times', { count });
        return { shown: formatRecovery(median), basis, selection };
      },
    ]);
  }
  return measures;
}

function Measure({ name, children }: { name: string; children: ReactNode }) {
  return (
    <Stack gap="snug">
      <Text variant="detailStrong">{name}</Text>
      {children}
    </Stack>
  );
}

interface Props {
  words: VerdictText;
  comparison: Measures;
  labels: Sides<string>;
  /** A last row. */
  children?: ReactNode;
}

/** A verdict over every measure of its two periods. */
export function ComparisonCard({ words, comparison, labels, children }: Props) {
  const hasLogs = comparison.earlier.count + comparison.recent.count > 0;
  return (
    <RowGroup>
      <View>
        <VerdictBand {...words} alone={!hasLogs && !children} />
        {hasLogs && (
          <Stack gap="md" style={styles.measures}>
            <Measure name={t('change.measure.score')}>
              <Pair sides={SIDES.map((side) => scoreSide(labels[side], comparison[side]))} />
            </Measure>
            {furtherMeasures(comparison).map(([name, figureOf]) => (
              <Measure key={name} name={name}>
                <Pair
                  minor
                  sides={SIDES.map((side) => {
                    const figure = figureOf(side);
                    const spoken = `${name} ${figure.shown}`;
                    return { ...figure, label: labels[side], spoken, title: name };
                  })}
                />
              </Measure>
            ))}
          </Stack>
        )}
      </View>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ measures: { padding: space.lg } });
