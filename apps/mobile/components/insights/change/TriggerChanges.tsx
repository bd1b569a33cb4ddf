import { type CategoryChange, isClear } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Section } from '@/components/ui';
import { t } from '@/lib/i18n';
import { describeTriggerChange } from '@/lib/i18n/describe-change';
import { formatCategory } from '@/lib/i18n/format';
import { formatShift } from '@/lib/i18n/format-insights';
import { categoryIcons } from '@/theme';

const GROUPS = [
  ['improving', 'calm'],
  ['comeFar', 'calm'],
  ['needsWork', 'moderate'],
  ['stayingCalm', 'calm'],
] as const;

/** Holding on to a clear gain is not "needing work". */
const groupOf = ({ standing, verdict, comeFar, longView }: CategoryChange) =>
  standing === 'needsWork' && verdict.kind === 'steady' && comeFar && isClear(longView?.verdict)
    ? 'comeFar'
    : standing;

const worseningFirst = (a: CategoryChange, b: CategoryChange) =>
  Number(b.verdict.kind === 'worsening') - Number(a.verdict.kind === 'worsening');

/** The triggers that have a verdict. Each opens its page on the same range. */
export function TriggerChanges({ changes, weeks }: { changes: CategoryChange[]; weeks?: number }) {
  const navigation = useNavigation();
  return GROUPS.map(([group, accent]) => {
    const members = changes.filter((change) => groupOf(change) === group).sort(worseningFirst);
    if (members.length === 0) return null;
    return (
      <Section key={group} title={t(`change.trigger.${group}`)}>
        <RowGroup>
          {members.map((change) => (
            <Row
              key={change.category}
              icon={categoryIcons[change.category]}
              accent={accent}
              title={formatCategory(change.category)}
              detail={describeTriggerChange(change)}
              value={formatShift(change, change.verdict)}
              onPress={() => navigation.navigate('Category', { category: change.category, weeks })}
            />
          ))}
        </RowGroup>
      </Section>
    );
  });
}
