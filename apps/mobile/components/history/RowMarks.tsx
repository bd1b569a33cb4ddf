import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Stack } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { size } from '@/theme';

/** The far end of a record's row: a sign that it has a note, then its badges. */
export function RowMarks({ note, children }: { note: string | null; children?: ReactNode }) {
  const Marks = useLargeText() ? Stack : Inline;
  return (
    <Marks gap="snug" style={styles.marks}>
      {note !== null && (
        <View accessible role="img" aria-label={t('history.hasNote')}>
          <Icon name="note-text-outline" tone="secondary" size={size.smallIcon} />
        </View>
      )}
      {children}
    </Marks>
  );
}

const styles = StyleSheet.create({ marks: { alignItems: 'center' } });
