import type { Stamp } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Section } from '@/components/ui';
import { useExport } from '@/hooks/backup/use-export';
import { useRestore } from '@/hooks/backup/use-restore';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatDayAndTime } from '@/lib/i18n/format';

export function BackupSection({ lastExportAt }: { lastExportAt: Stamp | null }) {
  const navigation = useNavigation();
  const today = useToday();
  const exportAll = useExport();
  const restore = useRestore(() => navigation.navigate('Home'));
  const last = lastExportAt && formatDayAndTime(lastExportAt, today);
  return (
    <Section title={t('settings.backup')} footnote={t('settings.onlyBackup')}>
      <RowGroup>
        <Row icon="tray-arrow-up" title={t('settings.export.action')} onPress={exportAll} />
        <Row icon="tray-arrow-down" title={t('settings.restore.action')} onPress={restore} />
        <Row
          icon="history"
          title={t('settings.export.last')}
          value={last ?? t('settings.export.never')}
        />
      </RowGroup>
    </Section>
  );
}
