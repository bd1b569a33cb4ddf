import { Text } from '@/components/ui';
import { useUser } from '@/hooks/account/use-user';
import { t } from '@/lib/i18n';
import { useTracking } from '@/lib/location/tracking-state';

/** Says why a running walk has no route, or only part of one. */
export function RecordingNote() {
  const user = useUser().data;
  const permission = useTracking((state) => state.permission);
  const recording = useTracking((state) => state.recording);

  function reason() {
    if (user && !(user.locationEnabled && user.recordRoutes)) return 'switchedOff';
    if (permission === 'denied' || permission === 'approximate') return permission;
    return recording === 'foreground' || recording === 'failed' ? recording : null;
  }
  const key = reason();
  return (
    key && (
      <Text variant="footnote" tone="secondary" centered>
        {t(`walks.recording.${key}`)}
      </Text>
    )
  );
}
