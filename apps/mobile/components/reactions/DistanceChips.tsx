import { type Distance, KNOWN_DISTANCES } from '@rdt/core';

import { Choice } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatDistanceBand } from '@/lib/i18n/format';

/** Tapping the chosen distance again makes it unknown. */
export function DistanceChips(props: { value: Distance; onChange: (distance: Distance) => void }) {
  return (
    <Choice<Distance>
      grow
      label={t('reactions.distance')}
      options={KNOWN_DISTANCES}
      value={props.value}
      labelOf={formatDistanceBand}
      onChange={(distance) => props.onChange(distance === props.value ? 'unknown' : distance)}
    />
  );
}
