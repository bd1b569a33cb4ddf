import { StyleSheet } from 'react-native';

import { Button, IconButton, Inline, RowGroup, Text } from '@/components/ui';
import { useExport } from '@/hooks/backup/use-export';
import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { isExportOverdue } from '@/lib/db/export';
import { updateSettings } from '@/lib/db/users';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

/** One line on Home, until the owner exports or dismisses it. */
export function ExportReminder() {
  const write = useDbWrite();
  const largeText = useLargeText();
  const exportAll = useExport();
  const dismiss = useAction(() =>
    write((db) => updateSettings(db, { exportReminderDismissed: true })),
  );
  if (!useDbQuery(queryKeys.exportOverdue, isExportOverdue).data) return null;
  return (
    <RowGroup>
      <Inline wrap gap="none" style={styles.line}>
        <Text
          variant="footnote"
          tone="secondary"
          style={[styles.text, largeText ? styles.above : styles.beside]}
        >
          {t('settings.reminder.text')}
        </Text>
        <Button variant="plain" small label={t('settings.reminder.export')} onPress={exportAll} />
        <IconButton
          icon="close"
          tone="secondary"
          label={t('settings.reminder.dismiss')}
          onPress={dismiss.run}
        />
      </Inline>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.lg, justifyContent: 'flex-end' },
  text: { paddingVertical: space.sm },
  beside: { flex: 1 },
  above: { width: '100%', paddingRight: space.lg },
});
