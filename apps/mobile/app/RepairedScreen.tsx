import { AccountLinks } from '@/components/settings/AccountLinks';
import { Button, Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import { useExport } from '@/hooks/backup/use-export';
import { useRestore } from '@/hooks/backup/use-restore';
import { t } from '@/lib/i18n';
import { describeRepair, type Salvaged } from '@/lib/i18n/describe-repair';
import { leaveRepair } from '@/stores/session-store';

export function RepairedScreen({ salvaged }: { salvaged: Salvaged }) {
  const { anyRead, title, next, shares, losses } = describeRepair(salvaged);
  const exportAll = useExport();
  const saveToFolder = useExport('folder');
  const restore = useRestore(leaveRepair);
  return (
    <Screen
      title={title}
      footer={<Button label={t('errors.repair.leave')} onPress={leaveRepair} />}
    >
      <Text>{next}</Text>
      {anyRead && (
        <Section title={t('errors.repair.read')}>
          <RowGroup>
            {shares.map((share) => (
              <Row key={share.title} {...share} />
            ))}
          </RowGroup>
        </Section>
      )}
      {losses ? (
        <Text variant="detail" tone="secondary">
          {losses}
        </Text>
      ) : null}
      <RowGroup>
        <Row icon="tray-arrow-down" title={t('settings.restore.action')} onPress={restore} />
        {anyRead && (
          <Row icon="tray-arrow-up" title={t('settings.export.action')} onPress={exportAll} />
        )}
        {anyRead && (
          <Row icon="folder" title={t('settings.export.toFolder')} onPress={saveToFolder} />
        )}
      </RowGroup>
      <AccountLinks />
    </Screen>
  );
}
