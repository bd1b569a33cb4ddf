import { CATEGORY_TRAITS } from '@rdt/core';
import { Fragment, type ReactNode } from 'react';

import { AfterFirstFrame, Card, Section } from '@/components/ui';
import type { CategoryData, DetailData } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';
import { nameTheRest } from '@/lib/i18n/describe-pattern';

import { DistanceCard } from '../distance/Distances';
import { HoursCard } from '../HoursCard';
import { Pair, scoreSides } from '../page/Pair';
import { PatternCards } from '../patterns/Patterns';
import { PracticeCard } from '../practice/Practice';
import { RecoveryCard } from '../recovery/RecoveryCard';
import { TrendCard } from '../TrendCard';
import { AdviceCard } from './AdviceCard';
import { BehavioursCard } from './BehavioursCard';
import { CameBeforeCard } from './CameBeforeCard';
import { DetailsCard } from './DetailsCard';

const USUAL_ORDER = [
  'trend',
  'advice',
  'details',
  'patterns',
  'distance',
  'practice',
  'behaviours',
  'hours',
  'recovery',
] as const;

type CardName = (typeof USUAL_ORDER)[number] | 'before';

const LEADS = {
  distance: ['distance'],
  detailAndHour: ['details', 'hours'],
  whatCameBefore: ['before'],
  detail: ['details'],
} as const;

interface Props {
  page: CategoryData | DetailData;
  /** The cards that only this kind of page has. */
  own: Partial<Record<CardName, ReactNode>>;
  leads: readonly CardName[];
}

function Cards({ page, own, leads }: Props) {
  const { practice, recovery } = page;
  const cards: Props['own'] = {
    trend: <TrendCard {...page} />,
    distance: <DistanceCard outlook={page.distanceOutlook} />,
    practice: practice && (
      <PracticeCard practice={practice} title={t('insights.practice.question')} />
    ),
    behaviours: <BehavioursCard behaviours={page.behaviours} among={page.total.selection} />,
    hours: <HoursCard {...page} brief={!leads.includes('hours')} />,
    recovery: recovery && (
      <RecoveryCard usual={recovery} page={page} title={t('insights.recovery.question')} />
    ),
    ...own,
  };
  const ordered = [...new Set([...leads, ...USUAL_ORDER])].map((name) => (
    <Fragment key={name}>{cards[name]}</Fragment>
  ));
  return (
    <>
      {ordered.slice(0, 2)}
      <AfterFirstFrame>{ordered.slice(2)}</AfterFirstFrame>
    </>
  );
}

/** A category's cards, starting with what matters most for that kind of trigger. */
export function CategoryCards({ page }: { page: CategoryData }) {
  const own = {
    before: <CameBeforeCard {...page.whatCameBefore} />,
    details: <DetailsCard {...page} />,
    patterns: <PatternCards {...page} title={t('insights.patterns.question')} />,
    advice: <AdviceCard category={page.category} />,
  };
  return <Cards page={page} own={own} leads={LEADS[CATEGORY_TRAITS[page.category].leadsWith]} />;
}

/** A detail's cards, starting with what to do about it and how it is going. */
export function DetailCards({ page, detail }: { page: DetailData; detail: string }) {
  const { category, pattern, total, rest, weeks } = page;
  const title = t('insights.details.beside');
  const own = {
    advice: <AdviceCard category={category} detail={detail} />,
    patterns: pattern ? (
      <PatternCards patterns={[pattern]} opensDetail={false} {...{ title, weeks }} />
    ) : (
      rest.count > 0 && (
        <Section title={title}>
          <Card>
            <Pair sides={scoreSides([detail, total], [nameTheRest(category), rest])} />
          </Card>
        </Section>
      )
    ),
  };
  return <Cards page={page} own={own} leads={['advice', 'trend']} />;
}
