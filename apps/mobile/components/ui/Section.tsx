import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

/** A captioned group on the page. */
export function Section({ title, footnote, children }: Props) {
  return (
    <Stack>
      <Text variant="group" tone="secondary" heading={2} style={styles.inset}>
        {title}
      </Text>
      {children}
      {footnote ? (
        <Text variant="footnote" tone="secondary" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });
