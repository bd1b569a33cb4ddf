import { CATEGORY_TRAITS, type Dog, type HomeSummary, likelyCategories } from '@rdt/core';

import { Card } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatRecovery } from '@/lib/i18n/format';

import { ComparisonTip, RestTip, Tip } from './Tips';

export function TipsCard({
  dog,
  tips,
  recovery,
}: { dog: Dog } & Pick<HomeSummary, 'tips' | 'recovery'>) {
  const { name } = dog;
  const today = useToday();
  return (
    <Card>
      {tips.map((tip) => {
        if (tip.kind === 'rest') return <RestTip key={tip.kind} name={name} {...tip} />;
        if (tip.kind === 'aboveMedian')
          return <ComparisonTip key={tip.kind} name={name} comparison={tip} {...tip} />;
        const [category] = likelyCategories(tip.category ? [tip.category] : [], dog.knownTriggers);
        const { advice } = CATEGORY_TRAITS[category];
        return (
          <Tip
            key={tip.kind}
            icon="lightbulb-on"
            title={t('guidance.general.title')}
            why={
              recovery
                ? t('guidance.general.median', {
                    name,
                    median: formatRecovery(recovery.median),
                    count: recovery.count,
                  })
                : t('guidance.general.noData', { name })
            }
            // Another line each day, so that the card stays worth reading.
            advice={t(`guidance.advice.${advice[today % advice.length] ?? advice[0]}`)}
          />
        );
      })}
    </Card>
  );
}
