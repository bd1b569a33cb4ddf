import { type ReactNode, use, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnounce } from '@/hooks/ui/use-announce';
import { space } from '@/theme';

import { FieldsContext } from './FormScroll';
import { Text } from './Text';

export function ErrorText({ message }: { message?: string }) {
  useAnnounce(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" tone="high">
      {message}
    </Text>
  );
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it, and its hint or error below. */
export function Labelled({ label, hint, error, children }: Props) {
  const { faulty } = use(FieldsContext);
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    const field = view.current;
    if (!error || !field) return;
    faulty.add(field);
    return () => void faulty.delete(field);
  }, [error, faulty]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <Text variant="detailStrong" tone="secondary">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="footnote" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
