import { CATEGORY_TRAITS, type DistanceFigures, type DistanceOutlook } from '@rdt/core';

import { Card, Row, RowGroup, Section } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { describeDistance } from '@/lib/i18n/describe-distance';
import { formatCategory, formatDistanceBand, joinFacts } from '@/lib/i18n/format';
import { formatShare } from '@/lib/i18n/format-insights';
import { categoryIcons } from '@/theme';

import { ScoreBars } from '../charts/ScoreBars';
import { AnswerCard } from '../page/Answer';

const isCalm = ({ kind }: DistanceOutlook) => kind === 'calm';
const placedLogs = ({ bands }: DistanceOutlook) => bands.reduce((sum, { count }) => sum + count, 0);

function useCaution(outlooks: DistanceOutlook[]) {
  const { name } = useActiveDog();
  return outlooks.some(isCalm) ? t('insights.distance.caution', { name }) : undefined;
}

export function DistanceBars({ bands }: { bands: DistanceFigures[] }) {
  return (
    <ScoreBars
      bars={bands
        .filter(({ count }) => count > 0)
        .map((figures) => ({
          ...figures,
          title: formatDistanceBand(figures.distance),
          note:
            figures.calm > 0 &&
            t('insights.calmShare', { percent: formatShare(figures.calmShare) }),
        }))}
    />
  );
}

/** Every calm distance or, without one, the best band of the trigger with the most distances. */
export function DistanceRows({ distanceOutlooks }: { distanceOutlooks: DistanceOutlook[] }) {
  const openDrilldown = useOpenDrilldown();
  const calm = distanceOutlooks.filter(isCalm);
  const mostLogged = [...distanceOutlooks].sort((a, b) => placedLogs(b) - placedLogs(a));
  const shown = calm.length > 0 ? calm : mostLogged.slice(0, 1);
  const caution = useCaution(shown);
  if (shown.length === 0) return null;
  return (
    <Section title={t('insights.distance.question')} footnote={caution}>
      <RowGroup>
        {shown.map((outlook) => {
          const { answer, note } = describeDistance(outlook);
          const band = 'band' in outlook ? outlook.band : undefined;
          return (
            <Row
              key={outlook.category}
              icon={categoryIcons[outlook.category]}
              accent={isCalm(outlook) ? 'calm' : 'tint'}
              title={answer}
              detail={joinFacts(band && formatCategory(outlook.category), note)}
              onPress={
                band && (() => openDrilldown(formatDistanceBand(band.distance), band.selection))
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

/** One trigger's bands. Where the owner cannot choose the distance, they are only an aside. */
export function DistanceCard({ outlook }: { outlook: DistanceOutlook }) {
  const caution = useCaution([outlook]);
  const { distanceMatters, leadsWith } = CATEGORY_TRAITS[outlook.category];
  if (outlook.kind === 'noDistances' && leadsWith !== 'distance') return null;
  const bars = <DistanceBars bands={outlook.bands} />;
  if (!distanceMatters) {
    return (
      <Section title={t('insights.distance.aside')}>
        <Card>{bars}</Card>
      </Section>
    );
  }
  const { answer, note } = describeDistance(outlook);
  return (
    <AnswerCard
      question={t('insights.distance.question')}
      answer={answer}
      notes={[note]}
      footnote={caution}
    >
      {bars}
    </AnswerCard>
  );
}
