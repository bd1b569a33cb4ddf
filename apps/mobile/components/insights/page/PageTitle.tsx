import { Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';

/** A title that may be long, such as an owner's own detail, and then steps down in size. */
export function PageTitle({ children }: { children: string }) {
  const largeText = useLargeText();
  const fitting = children.length > 16 ? 'heading' : 'largeTitle';
  return (
    <Text variant={largeText && children.length > 8 ? 'bodyStrong' : fitting} heading={1}>
      {children}
    </Text>
  );
}
