import { Card } from './Card';
import { Section } from './Section';
import { Text } from './Text';

/** The owner's own words under a caption, or nothing if there are none. */
export function NoteCard({ title, text }: { title: string; text: string | null }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable variant="detail">
          {text}
        </Text>
      </Card>
    </Section>
  );
}
