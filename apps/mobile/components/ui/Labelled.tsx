import type { ReactNode } from 'react';

import { useAnnounce } from '@/hooks/ui/use-announce';

import { Stack } from './Stack';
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
  return (
    <Stack>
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
    </Stack>
  );
}
