import { Stack, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';

interface Props {
  children: string;
  /** What the page covers, in grey under the title. */
  scope?: string;
}

/** A title that may be long, such as an owner's own detail, and then steps down in size. */
export function PageTitle({ children, scope }: Props) {
  const largeText = useLargeText();
  const long = children.length > 22 ? 'heading' : 'title';
  const fitting = children.length > 16 ? long : 'largeTitle';
  return (
    <Stack gap="none">
      <Text variant={largeText && children.length > 8 ? 'bodyStrong' : fitting} heading={1}>
        {children}
      </Text>
      {scope ? (
        <Text variant="detail" tone="secondary">
          {scope}
        </Text>
      ) : null}
    </Stack>
  );
}
