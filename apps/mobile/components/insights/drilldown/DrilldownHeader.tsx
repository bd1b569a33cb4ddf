import { type Figures as LogFigures, scoreBand, type Selection } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { PresetNote } from '@/components/reactions/PresetNote';
import { Card, type Figure, Figures, Stack, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatAverage, formatCategory, joinFacts } from '@/lib/i18n/format';
import { formatSpan } from '@/lib/i18n/format-insights';
import { space } from '@/theme';

import { PageTitle } from '../page/PageTitle';

function describeScope(selection: Selection, title: string): string {
  if (selection.kind === 'latestRecoveries') return t('insights.drilldown.latest');
  if (selection.kind === 'pattern') {
    return joinFacts(formatSpan(selection), t('insights.drilldown.chosenOnly'));
  }
  const category = selection.category && formatCategory(selection.category);
  return joinFacts(
    category !== title && category,
    formatSpan(selection),
    selection.withRecovery && t('insights.drilldown.withRecovery'),
  );
}

function figuresToShow({ count, sum, calm }: LogFigures): Figure[] {
  return [
    { label: t('insights.drilldown.reactions'), value: String(count) },
    {
      label: t('insights.drilldown.average'),
      value: formatAverage(sum / count),
      tone: scoreBand(sum / count),
    },
    ...(calm > 0 ? [{ label: t('insights.drilldown.calm'), value: String(calm) }] : []),
  ];
}

interface Props {
  title: string;
  selection: Selection;
  figures?: LogFigures;
}

export function DrilldownHeader({ title, selection, figures }: Props) {
  return (
    <Stack gap="lg" style={styles.header}>
      <Stack gap="none">
        <PageTitle>{title}</PageTitle>
        <Text variant="detail" tone="secondary">
          {describeScope(selection, title)}
        </Text>
      </Stack>
      {figures && figures.count > 0 && (
        <Card>
          <Figures figures={figuresToShow(figures)} />
          <PresetNote count={figures.presets} />
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.lg } });
