import type { Dog } from '@rdt/core';

import { TipsCard } from '@/components/reactions/TipsCard';
import { Section, Stack } from '@/components/ui';
import type { InsightsData } from '@/lib/db/insights';
import { t } from '@/lib/i18n';

import { RecoveryBreakdown } from './RecoveryBreakdown';
import { RecoveryCard } from './RecoveryCard';

export function RecoverySection({ dog, insights }: { dog: Dog; insights: InsightsData }) {
  const { recovery, recoveryTrend, tips } = insights;
  const tipsCard = <TipsCard dog={dog} tips={tips} recovery={recovery.usual} />;
  // With no recovery times, the tip explains how to get some.
  if (!recovery.usual) return <Section title={t('insights.recovery.question')}>{tipsCard}</Section>;
  return (
    <Stack>
      <RecoveryCard usual={recovery.usual} trend={recoveryTrend} />
      {tipsCard}
      <RecoveryBreakdown {...recovery} />
    </Stack>
  );
}
