import { type Category, CATEGORY_TRAITS } from '@rdt/core';

import { Card, Section } from '@/components/ui';
import { t } from '@/lib/i18n';

import { Bullets } from '../page/Bullets';

export function AdviceCard({ category }: { category: Category }) {
  const lines = CATEGORY_TRAITS[category].advice.map((advice) => t(`guidance.advice.${advice}`));
  return (
    <Section title={t('insights.helps')}>
      <Card>
        <Bullets icon="lightbulb-on-outline" lines={lines} />
      </Card>
    </Section>
  );
}
