import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { t } from '@/lib/i18n';
import { size } from '@/theme';

/** Shows on a row that its record has a note. */
export function NoteMark({ note }: { note: string | null }) {
  if (note === null) return null;
  return (
    <View accessible role="img" aria-label={t('history.hasNote')}>
      <Icon name="note-text-outline" tone="secondary" size={size.smallIcon} />
    </View>
  );
}
