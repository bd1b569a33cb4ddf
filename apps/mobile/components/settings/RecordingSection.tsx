import { RowGroup, Section, SwitchRow } from '@/components/ui';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { setDiagnostics } from '@/lib/db/error-log';
import { type LocalUser, updateSettings } from '@/lib/db/users';
import { t } from '@/lib/i18n';

/** What the app may record besides what the owner enters. */
export function RecordingSection({ user }: { user: LocalUser }) {
  const change = useAction(useDbWrite()).run;
  return (
    <Section title={t('settings.privacy')}>
      <RowGroup>
        <SwitchRow
          icon="map-marker"
          title={t('settings.location')}
          detail={t('settings.locationDetail')}
          value={user.locationEnabled}
          onChange={(locationEnabled) => change((db) => updateSettings(db, { locationEnabled }))}
        />
        <SwitchRow
          icon="map-marker-path"
          title={t('settings.routes')}
          detail={t(user.locationEnabled ? 'settings.routesDetail' : 'settings.routesPaused')}
          value={user.recordRoutes}
          onChange={(recordRoutes) => change((db) => updateSettings(db, { recordRoutes }))}
        />
        <SwitchRow
          icon="wrench"
          title={t('settings.diagnostics')}
          detail={t('settings.diagnosticsDetail')}
          value={user.diagnosticsOptIn}
          onChange={(on) => change((db) => setDiagnostics(db, on))}
        />
      </RowGroup>
    </Section>
  );
}
