import { type Dog, likelyCategories } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Section } from '@/components/ui';
import type { InsightsData } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';
import { categoryIcons } from '@/theme';

/** The way to the pages of those of the dog's triggers that have no bar to tap. */
export function TriggerLinks({ dog, insights }: { dog: Dog; insights: InsightsData }) {
  const navigation = useNavigation();
  const { categories, state, weeks } = insights;
  const logged = categories.map(({ category }) => category);
  const withoutBar = likelyCategories(logged, dog.knownTriggers).filter(
    (category) => state.kind !== 'ready' || !logged.includes(category),
  );
  if (withoutBar.length === 0) return null;
  return (
    <Section title={t('insights.knownTriggers')}>
      <RowGroup>
        {withoutBar.map((category) => (
          <Row
            key={category}
            icon={categoryIcons[category]}
            title={formatCategory(category)}
            onPress={() => navigation.navigate('Category', { category, weeks })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
