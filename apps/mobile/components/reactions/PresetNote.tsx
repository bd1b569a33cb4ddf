import { Text } from '@/components/ui';
import { t } from '@/lib/i18n';

/** A figure that rests on untouched scores says how many. */
export function PresetNote({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Text variant="caption" tone="secondary">
      {t('reactions.presets', { count })}
    </Text>
  );
}
