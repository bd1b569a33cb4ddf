import { type CategoryChange, scoreBand } from '@rdt/core';

import { Row, RowGroup, Section, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/use-large-text';
import { t } from '@/lib/i18n';
import { describeOnlyFrom } from '@/lib/i18n/describe-change';
import { formatAverage, joinFacts } from '@/lib/i18n/format';
import { formatCategory } from '@/lib/i18n/format-insights';
import { categoryIcons } from '@/theme';

const GROUPS = { improving: 'calm', needsWork: 'moderate', calm: 'calm' } as const;
type Group = keyof typeof GROUPS;

function groupOf({ verdict, recent }: CategoryChange): Group | null {
  if (verdict.kind === 'none') return null;
  if (verdict.kind === 'improving') return 'improving';
  const staysCalm = verdict.kind === 'steady' && scoreBand(recent.sum / recent.count) === 'calm';
  return staysCalm ? 'calm' : 'needsWork';
}

export const describeAverages = ({ earlier, recent }: CategoryChange): string =>
  t('insights.fromTo', { from: formatAverage(earlier.average), to: formatAverage(recent.average) });

function describeRow({ verdict, earlier, recent }: CategoryChange): string {
  const presets = earlier.presets + recent.presets;
  const changed = 'strength' in verdict;
  return [
    joinFacts(
      verdict.kind === 'worsening' && t('insights.change.word.worsening'),
      changed ? t(`change.strength.${verdict.strength}`) : t('insights.change.word.steady'),
    ),
    joinFacts(
      t('insights.change.counts', { earlier: earlier.count, recent: recent.count }),
      presets > 0 && t('insights.presets', { count: presets }),
    ),
    changed && describeOnlyFrom(verdict),
  ]
    .filter(Boolean)
    .join('\n');
}

interface Props {
  changes: CategoryChange[];
  onOpen: (category: CategoryChange['category']) => void;
}

/** The categories that have a verdict, under "Improving" and "Still needs work". */
export function CategoryChanges({ changes, onOpen }: Props) {
  const largeText = useLargeText();
  return (Object.keys(GROUPS) as Group[]).map((group) => {
    const members = changes.filter((change) => groupOf(change) === group);
    if (members.length === 0) return null;
    return (
      <Section key={group} title={t(`insights.change.group.${group}`)}>
        <RowGroup>
          {members.map((change) => (
            <Row
              key={change.category}
              icon={categoryIcons[change.category]}
              accent={GROUPS[group]}
              title={formatCategory(change.category)}
              detail={describeRow(change)}
              value={largeText ? describeAverages(change) : undefined}
              trailing={
                !largeText && <Text variant="detailStrong">{describeAverages(change)}</Text>
              }
              onPress={() => onOpen(change.category)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  });
}
