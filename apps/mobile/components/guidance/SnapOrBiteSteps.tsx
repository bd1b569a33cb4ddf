import type { SnapOrBite } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Icon, Inline, Stack, Text } from '@/components/ui';
import { stepsAfter } from '@/lib/i18n/describe-guidance';
import { size } from '@/theme';

export function SnapOrBiteSteps({ kind, name }: { kind: SnapOrBite; name: string }) {
  return (
    <Stack role="list">
      {stepsAfter(kind, name).map(({ icon, text }) => (
        <Inline key={icon} role="listitem" gap="md" style={styles.step}>
          <Icon name={icon} tone="secondary" size={size.smallIcon} />
          <Text variant="detail" style={styles.text}>
            {text}
          </Text>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' }, text: { flex: 1 } });
