import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

export function StepLabel({ step }: { step: 1 | 2 | 3 }) {
  return (
    <Text variant="footnote" tone="secondary" style={styles.label}>
      {t('auth.step', { step })}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: space.md } });
