import type { Day, Status } from '@rdt/core';

import { t } from '.';
import { formatDay, formatRecovery } from './format';
import { type StatusText, summariseChange } from './summarise-change';

export function describeStatus(status: Status, name: string, today: Day): StatusText {
  if (status.kind === 'change') return summariseChange(status.change, name);
  const common = {
    accent: 'moderate',
    sentence: t(`home.status.${status.kind}`, { name }),
  } as const;
  switch (status.kind) {
    case 'recovering':
      return { ...common, icon: 'timer-sand', detail: t('home.status.recoveringDetail') };
    case 'rest': {
      const figures = {
        day: formatDay(status.day, today),
        recovery: formatRecovery(status.minutes),
      };
      return { ...common, icon: 'sleep', detail: t('home.status.restDetail', figures) };
    }
    case 'hardDay':
      return {
        ...common,
        icon: 'heart',
        detail: t('home.status.hardDayDetail', { count: status.count }),
      };
  }
}
