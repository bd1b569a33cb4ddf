import { type Category, CATEGORY_TRAITS } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Card, Icon, Inline, Section, Text } from '@/components/ui';
import { t } from '@/lib/i18n';

export function AdviceCard({ category }: { category: Category }) {
  return (
    <Section title={t('insights.helps')}>
      <Card>
        {CATEGORY_TRAITS[category].advice.map((advice) => (
          <Inline key={advice} gap="md" style={styles.line}>
            <Icon name="lightbulb-on-outline" size={20} />
            <Text variant="detail" style={styles.text}>
              {t(`guidance.advice.${advice}`)}
            </Text>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, text: { flex: 1 } });
