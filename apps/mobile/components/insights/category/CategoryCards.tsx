import { CATEGORY_TRAITS } from '@rdt/core';
import { Fragment } from 'react';

import type { CategoryData } from '@/lib/db/insights';

import { HoursCard } from '../HoursCard';
import { BelowTheFold } from '../page/BelowTheFold';
import { Patterns } from '../Patterns';
import { RecoveryCard } from '../recovery/RecoveryCard';
import { TrendCard } from '../TrendCard';
import { AdviceCard } from './AdviceCard';
import { BehavioursCard } from './BehavioursCard';
import { CameBeforeCard } from './CameBeforeCard';
import { DetailsCard } from './DetailsCard';
import { DistanceCard } from './DistanceCard';

const LEADS = {
  distance: ['distance'],
  detailAndHour: ['details', 'hours'],
  whatCameBefore: ['before'],
  detail: ['details'],
} as const;

const USUAL_ORDER = [
  'trend',
  'details',
  'patterns',
  'advice',
  'behaviours',
  'hours',
  'recovery',
  'distance',
] as const;

/** A category's cards, starting with what matters most for that kind of trigger. */
export function CategoryCards({ page, name }: { page: CategoryData; name: string }) {
  const cards = {
    distance: <DistanceCard {...page} name={name} />,
    before: <CameBeforeCard {...page.whatCameBefore} />,
    trend: <TrendCard {...page} />,
    details: <DetailsCard {...page} />,
    patterns: <Patterns {...page} />,
    advice: <AdviceCard {...page} />,
    behaviours: <BehavioursCard {...page} among={page.total.selection} />,
    hours: <HoursCard {...page} />,
    recovery: page.recovery && <RecoveryCard usual={page.recovery} trend={page.recoveryTrend} />,
  };
  const order = new Set([...LEADS[CATEGORY_TRAITS[page.category].leadsWith], ...USUAL_ORDER]);
  const ordered = [...order].map((card) => <Fragment key={card}>{cards[card]}</Fragment>);
  return (
    <>
      {ordered.slice(0, 2)}
      <BelowTheFold>{ordered.slice(2)}</BelowTheFold>
    </>
  );
}
