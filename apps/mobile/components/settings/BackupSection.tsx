import type { Stamp } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Section } from '@/components/ui';
import { useExport } from '@/hooks/backup/use-export';
import { useJoining } from '@/hooks/backup/use-joining';
import { useRestore } from '@/hooks/backup/use-restore';
import { useToday } from '@/hooks/time/use-clock';
import { t } from '@/lib/i18n';
import { formatDayAndTime } from '@/lib/i18n/format';

export function BackupSection({ lastExportAt }: { lastExportAt: Stamp | null }) {
  const navigation = useNavigation();
  const today = useToday();
  const exportAll = useExport();
  const saveToFolder = useExport('folder');
  const joining = useJoining();
  const restore = useRestore(() => navigation.navigate('Home'));
  const last = lastExportAt && formatDayAndTime(lastExportAt, today);
  return (
    <Section title={t('settings.backup')} footnote={t('settings.onlyBackup')}>
      <RowGroup>
        <Row icon="tray-arrow-up" title={t('settings.export.action')} onPress={exportAll} />
        <Row icon="folder" title={t('settings.export.toFolder')} onPress={saveToFolder} />
        <Row icon="tray-arrow-down" title={t('settings.restore.action')} onPress={restore} />
        {joining && (
          <Row
            icon="call-merge"
            title={t('settings.join.action', { name: joining.name })}
            onPress={joining.offer}
          />
        )}
        <Row
          icon="history"
          title={t('settings.export.last')}
          value={last ?? t('settings.export.never')}
        />
      </RowGroup>
    </Section>
  );
}
