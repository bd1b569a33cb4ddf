import { RowGroup, Section, SwitchRow } from '@/components/ui';
import { type LocalUser, useSettings } from '@/hooks/account/use-user';
import { t } from '@/lib/i18n';

/** What the app may record besides what the owner enters, and how it shows distances. */
export function RecordingSection({ user }: { user: LocalUser }) {
  const change = useSettings();
  return (
    <>
      <Section title={t('settings.privacy')}>
        <RowGroup>
          <SwitchRow
            icon="map-marker"
            title={t('settings.location')}
            detail={t('settings.locationDetail')}
            value={user.locationEnabled}
            onChange={(locationEnabled) => change({ locationEnabled })}
          />
          <SwitchRow
            icon="map-marker-path"
            title={t('settings.routes')}
            detail={t(user.locationEnabled ? 'settings.routesDetail' : 'settings.routesPaused')}
            value={user.recordRoutes}
            onChange={(recordRoutes) => change({ recordRoutes })}
          />
          <SwitchRow
            icon="wrench"
            title={t('settings.diagnostics')}
            detail={t('settings.diagnosticsDetail')}
            value={user.diagnosticsOptIn}
            onChange={(diagnosticsOptIn) => change({ diagnosticsOptIn })}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <SwitchRow
          icon="ruler"
          title={t('vocabulary.useFeet')}
          value={user.distanceUnit === 'feet'}
          onChange={(inFeet) => change({ distanceUnit: inFeet ? 'feet' : 'metres' })}
        />
      </RowGroup>
    </>
  );
}
