import type { Change, DaySelection, Selection } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { PresetNote } from '@/components/reactions/PresetNote';
import { Icon, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatRate } from '@/lib/i18n/format';
import { formatShare } from '@/lib/i18n/format-insights';
import { space } from '@/theme';

import { AveragePair } from './AveragePair';

interface MeasureProps {
  measure: string;
  from: string;
  to: string;
  /** The earlier window's logs. The list runs on to today, since the row shows both windows. */
  earlier: Selection;
  only?: Pick<DaySelection, 'band'>;
}

function Measure({ measure, from, to, earlier, only }: MeasureProps) {
  const openDrilldown = useOpenDrilldown();
  const bothWindows = { ...earlier, ...only, to: useToday() };
  return (
    <Tappable
      label={t('insights.change.spoken', { measure, from, to })}
      onPress={() => openDrilldown(measure, bothWindows)}
      style={styles.measure}
    >
      <Inline wrap gap="none" fill style={styles.words}>
        <Text variant="detail" style={styles.name}>
          {measure}
        </Text>
        <Text variant="detailStrong">{t('insights.fromTo', { from, to })}</Text>
      </Inline>
      <Icon name="chevron-right" tone="secondary" size={18} />
    </Tappable>
  );
}

/** The two four-week windows side by side. A measure that is zero in both is left out. */
export function ChangeFigures({ change: { earlier, recent, perWalk } }: { change: Change }) {
  const bothScored = earlier.count > 0 && recent.count > 0;
  const showsCalm = bothScored && earlier.calm + recent.calm > 0;
  const showsWalks = perWalk !== null && perWalk.earlier.count + perWalk.recent.count > 0;
  return (
    <>
      {bothScored && (
        <AveragePair
          first={{ ...earlier, label: t('insights.change.earlier') }}
          second={{ ...recent, label: t('insights.change.recent') }}
        />
      )}
      {(showsCalm || showsWalks) && (
        <Stack gap="none" style={styles.measures}>
          {showsCalm && (
            <Measure
              measure={t('insights.change.calm')}
              from={formatShare(earlier.calmShare)}
              to={formatShare(recent.calmShare)}
              earlier={earlier.selection}
              only={{ band: 'calm' }}
            />
          )}
          {showsWalks && (
            <Measure
              measure={t('insights.change.perWalk')}
              from={formatRate(perWalk.earlier.rate)}
              to={formatRate(perWalk.recent.rate)}
              earlier={perWalk.earlier.selection}
            />
          )}
        </Stack>
      )}
      <PresetNote count={earlier.presets + recent.presets} />
    </>
  );
}

const styles = StyleSheet.create({
  measures: { marginVertical: -space.sm },
  measure: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -6,
    paddingVertical: space.hair,
  },
  words: { columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
});
