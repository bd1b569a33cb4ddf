import { Text } from '@/components/ui';
import { useUser } from '@/hooks/use-user';
import { t } from '@/lib/i18n';
import { useWalkStore } from '@/stores/walk-store';

/** Says why a running walk has no route, or only part of one. */
export function RecordingNote() {
  const user = useUser().data;
  const permission = useWalkStore((state) => state.permission);
  const recording = useWalkStore((state) => state.recording);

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
