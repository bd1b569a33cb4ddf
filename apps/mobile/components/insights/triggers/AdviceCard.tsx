import { type Category, knownDetails } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Card, Icon, Inline, Section, Text } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useAdvice } from '@/hooks/home/use-advice';
import { t } from '@/lib/i18n';
import { size } from '@/theme';

const LINES = 3;

/** Without a detail, it goes by those in the dog's profile. */
export function AdviceCard({ category, detail }: { category: Category; detail?: string }) {
  const dog = useActiveDog();
  const advise = useAdvice(dog);
  const details = detail ? [detail] : knownDetails(dog.knownTriggers, category).slice(0, 1);
  return (
    <Section title={t('insights.helps')}>
      <Card>
        {advise(category, details)
          .slice(0, LINES)
          .map((line) => (
            <Inline key={line} style={styles.line}>
              <Icon name="lightbulb-on-outline" size={size.smallIcon} />
              <Text variant="detail" style={styles.text}>
                {line}
              </Text>
            </Inline>
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, text: { flex: 1 } });
