import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconTile, Inline, Section, Stack, Tappable, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { type IconName, space } from '@/theme';

interface Props {
  answer: string;
  /** Small print, a line each. */
  notes?: (string | null | false)[];
  icon?: IconName;
  /** For a sentence too long to be a headline. */
  small?: boolean;
  onPress?: () => void;
  /** In place of the chevron. */
  pressIcon?: IconName;
}

/** The top of a card: what it found, in a few words. */
export function Answer({ answer, notes = [], icon, small, onPress, ...rest }: Props) {
  const largeText = useLargeText();
  const content = (
    <Inline gap="md">
      {icon && !largeText && <IconTile name={icon} />}
      <Stack gap="none" fill>
        <Text variant={small || largeText ? 'bodyStrong' : 'heading'}>{answer}</Text>
        {notes.filter(Boolean).map((note) => (
          <Text key={String(note)} variant="footnote" tone="secondary">
            {note}
          </Text>
        ))}
      </Stack>
      {onPress && (
        <Stack style={styles.chevron}>
          <Icon name={rest.pressIcon ?? 'chevron-right'} tone="secondary" size={20} />
        </Stack>
      )}
    </Inline>
  );
  if (!onPress) return content;
  return (
    <Tappable onPress={onPress} style={styles.target}>
      {content}
    </Tappable>
  );
}

/** An owner's question, its answer, and under that the picture. */
export function AnswerCard({
  question,
  footnote,
  children,
  ...answer
}: Props & { question?: string; footnote?: string; children?: ReactNode }) {
  return (
    <Question question={question} footnote={footnote}>
      <Card>
        <Answer {...answer} />
        {children}
      </Card>
    </Question>
  );
}

/** Captions its cards, except on a page whose title is the question. */
export function Question({
  question,
  footnote,
  children,
}: {
  question?: string;
  footnote?: string;
  children: ReactNode;
}) {
  return question ? (
    <Section title={question} footnote={footnote}>
      {children}
    </Section>
  ) : (
    <Stack>
      {children}
      {footnote && (
        <Text variant="footnote" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  footnote: { paddingHorizontal: space.xs },
  chevron: { marginHorizontal: -space.snug },
});
