import { StyleSheet } from 'react-native';

import { Icon, Inline, Text } from '@/components/ui';
import type { IconName } from '@/theme';

export function Bullets({ icon, lines }: { icon: IconName; lines: string[] }) {
  return lines.map((line) => (
    <Inline key={line} style={styles.line}>
      <Icon name={icon} size={20} />
      <Text variant="detail" style={styles.text}>
        {line}
      </Text>
    </Inline>
  ));
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, text: { flex: 1 } });
