import { StyleSheet } from 'react-native';

import { AppTile } from '@/components/shell/AppTile';
import { Stack, Text } from '@/components/ui';

export function Masthead({ title, intro }: { title: string; intro?: string }) {
  return (
    <Stack gap="md" style={styles.masthead}>
      <AppTile size={64} />
      <Text variant="title" heading={1} centered>
        {title}
      </Text>
      {intro ? (
        <Text variant="detail" tone="secondary" centered style={styles.intro}>
          {intro}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', marginTop: 'auto' },
  intro: { maxWidth: '100%' },
});

/** Ends a column that starts with a masthead, so that the two sit in the middle of the page. */
export const centredEnd = { marginBottom: 'auto' } as const;
