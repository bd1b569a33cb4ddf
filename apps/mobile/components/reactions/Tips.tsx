import {
  type Category,
  CATEGORY_TRAITS,
  type RecoveryComparison,
  type RecoveryGuidance,
} from '@rdt/core';
import { StyleSheet } from 'react-native';

import { IconTile, Inline, Stack, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatRecovery } from '@/lib/i18n/format';
import type { Accent, IconName } from '@/theme';

interface TipProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  /** The figures that made the rule fire. */
  why: string;
  advice?: string;
}

export function Tip({ icon, accent, title, why, advice }: TipProps) {
  return (
    <Inline gap="md" style={styles.tip}>
      {!useLargeText() && <IconTile name={icon} accent={accent} />}
      <Stack gap="xs" fill>
        <Stack gap="none">
          <Text variant="detailStrong">{title}</Text>
          <Text variant="footnote" tone="secondary">
            {why}
          </Text>
        </Stack>
        {advice ? <Text variant="detail">{advice}</Text> : null}
      </Stack>
    </Inline>
  );
}

/** A category's line for just after a reaction. */
export const firstAdvice = (category: Category): string =>
  t(`guidance.advice.${CATEGORY_TRAITS[category].advice[0]}`);

interface About {
  name: string;
  category: Category;
  minutes: number;
}

export function RestTip({ name, minutes }: Omit<About, 'category'>) {
  return (
    <Tip
      icon="sleep"
      accent="moderate"
      title={t('guidance.rest.title')}
      why={t('guidance.rest.why', { name, recovery: formatRecovery(minutes) })}
      advice={t('guidance.rest.advice')}
    />
  );
}

type Comparison = { kind: 'first' } | Omit<Exclude<RecoveryComparison, { kind: 'first' }>, 'count'>;

export function ComparisonTip({
  name,
  category,
  minutes,
  comparison,
}: About & { comparison: Comparison }) {
  const recovery = formatRecovery(minutes);
  const title = t(`guidance.${comparison.kind}.title`);
  const forTrigger = firstAdvice(category);
  if (comparison.kind === 'first') {
    return (
      <Tip
        icon="timer-outline"
        title={title}
        why={t('guidance.first.why', { recovery })}
        advice={forTrigger}
      />
    );
  }
  const why = t('guidance.compared', {
    recovery,
    name,
    median: formatRecovery(comparison.earlierMedian),
  });
  // More distance is little help in a thunderstorm, so there the trigger's own line leads.
  const lines = [t('guidance.aboveMedian.advice'), forTrigger];
  switch (comparison.kind) {
    case 'aboveMedian':
      return (
        <Tip
          icon="timer-sand"
          accent="moderate"
          title={title}
          why={why}
          advice={(CATEGORY_TRAITS[category].distanceMatters ? lines : lines.reverse()).join(' ')}
        />
      );
    case 'quicker':
      return (
        <Tip
          icon="check"
          accent="calm"
          title={title}
          why={why}
          advice={t('guidance.quicker.advice')}
        />
      );
    case 'asUsual':
      return <Tip icon="timer-outline" title={title} why={why} />;
  }
}

/** A reaction's own tips. Rest advice comes first. */
export function ReactionTips({
  guidance,
  ...about
}: Omit<About, 'minutes'> & { guidance: RecoveryGuidance }) {
  return (
    <>
      {guidance.rest && <RestTip {...about} {...guidance} />}
      <ComparisonTip {...about} {...guidance} />
    </>
  );
}

const styles = StyleSheet.create({ tip: { alignItems: 'flex-start' } });
