import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/format';

import { IconButton } from './IconButton';
import { Labelled } from './Labelled';
import { Inline } from './Stack';
import { WallClockInput } from './WallClockInput';

interface Props {
  label: string;
  /** `YYYY-MM-DD` */
  value: string | null;
  onChange: (date: string | null) => void;
  error?: string;
}

/** A date that may be left empty. */
export function DateField({ label, value, onChange, error }: Props) {
  return (
    <Labelled label={label} error={error}>
      <Inline gap="xs">
        <WallClockInput mode="date" label={label} value={value} onChange={onChange} />
        {value !== null && (
          <IconButton
            icon="close"
            tone="secondary"
            label={joinFacts(t('common.clear'), label)}
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
    </Labelled>
  );
}
