import { StyleSheet } from 'react-native';

import { Button, IconButton, Inline, RowGroup, Text } from '@/components/ui';
import { useBackupReminder } from '@/hooks/backup/use-backup-reminder';
import { useExport } from '@/hooks/backup/use-export';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

/** One line on Home, after each hundred logs without an export. */
export function ExportReminder() {
  const largeText = useLargeText();
  const exportAll = useExport();
  const { due, putOff } = useBackupReminder();
  if (!due) return null;
  return (
    <RowGroup>
      <Inline wrap gap="none" style={styles.line}>
        <Text
          variant="footnote"
          tone="secondary"
          style={[styles.text, largeText ? styles.above : styles.beside]}
        >
          {t(`settings.reminder.${due.hasExported ? 'again' : 'first'}`)}
        </Text>
        <Button variant="plain" small label={t('settings.reminder.export')} onPress={exportAll} />
        <IconButton
          icon="close"
          tone="secondary"
          label={t('settings.reminder.dismiss')}
          onPress={putOff}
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
