import type { Dog } from '@rdt/core';
import type { ReactNode } from 'react';

import { Hairline } from '@/components/ui';
import type { InsightsData } from '@/lib/db/insights';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';

import { CalmDistances } from './CalmDistances';
import { HoursCard } from './HoursCard';
import { BelowTheFold } from './page/BelowTheFold';
import { NoPatterns, Patterns } from './Patterns';
import { RankingCard } from './RankingCard';
import { RecoverySection } from './recovery/RecoverySection';
import { TrendCard } from './TrendCard';

interface Props {
  dog: Dog;
  insights: InsightsData;
  /** The way to each category's page. */
  links: ReactNode;
}

/** The cards of the chosen range. */
export function InsightsCards({ dog, insights, links }: Props) {
  const { categories, patterns } = insights;
  return (
    <>
      <TrendCard {...insights} />
      <BelowTheFold>
        <RankingCard
          question={t('insights.hardest.question')}
          bars={categories.map((each) => ({ ...each, title: formatCategory(each.category) }))}
        >
          <Hairline />
          {links}
        </RankingCard>
        <CalmDistances bands={insights.calmDistances} name={dog.name} />
        {patterns.length > 0 ? <Patterns patterns={patterns} /> : <NoPatterns {...insights} />}
        <HoursCard hours={insights.hours} />
        <RecoverySection dog={dog} insights={insights} />
      </BelowTheFold>
    </>
  );
}
