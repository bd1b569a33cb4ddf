import { StyleSheet } from 'react-native';

import { IconTile, Inline, Stack, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import type { TipText } from '@/lib/i18n/describe-guidance';

export function Tip({ icon, accent, title, why, advice }: TipText) {
  return (
    <Inline gap="md" style={styles.tip}>
      {!useLargeText() && <IconTile name={icon} accent={accent} />}
      <Stack gap="hair" fill>
        <Text variant="detailStrong">{title}</Text>
        {why ? (
          <Text variant="footnote" tone="secondary">
            {why}
          </Text>
        ) : null}
        {advice ? <Text variant="detail">{advice}</Text> : null}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ tip: { alignItems: 'flex-start', flexShrink: 1, flexGrow: 1 } });
