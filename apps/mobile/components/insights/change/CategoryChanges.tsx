import { type CategoryChange, scoreBand } from '@rdt/core';

import { RowGroup, Section } from '@/components/ui';
import { t } from '@/lib/i18n';

import { CategoryChangeRow } from './CategoryChangeRow';

const GROUPS = { improving: 'calm', needsWork: 'moderate', calm: 'calm' } as const;
type Group = keyof typeof GROUPS;

function groupOf({ verdict, recent }: CategoryChange): Group | null {
  if (verdict.kind === 'none') return null;
  if (verdict.kind === 'improving') return 'improving';
  const staysCalm = verdict.kind === 'steady' && scoreBand(recent.sum / recent.count) === 'calm';
  return staysCalm ? 'calm' : 'needsWork';
}

const worseningFirst = (a: CategoryChange, b: CategoryChange) =>
  Number(b.verdict.kind === 'worsening') - Number(a.verdict.kind === 'worsening');

interface Props {
  changes: CategoryChange[];
  onOpen: (category: CategoryChange['category']) => void;
}

/** The categories that have a verdict, under "Improving" and "Still needs work". */
export function CategoryChanges({ changes, onOpen }: Props) {
  return (Object.keys(GROUPS) as Group[]).map((group) => {
    const members = changes.filter((change) => groupOf(change) === group).sort(worseningFirst);
    if (members.length === 0) return null;
    return (
      <Section key={group} title={t(`insights.change.group.${group}`)}>
        <RowGroup>
          {members.map((change) => (
            <CategoryChangeRow
              key={change.category}
              change={change}
              accent={GROUPS[group]}
              onPress={() => onOpen(change.category)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  });
}
