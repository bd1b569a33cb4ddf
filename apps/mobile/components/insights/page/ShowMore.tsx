import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui';
import { t } from '@/lib/i18n';

const MORE_AT_A_TIME = 10;

interface Props<Item> {
  items: Item[];
  first: number;
  children: (shown: Item[]) => ReactNode;
}

/** The first few of a list that has no limit, and a button for more. */
export function ShowMore<Item>({ items, first, children }: Props<Item>) {
  const [limit, setLimit] = useState(first);
  // A button for one more would take the room of that one.
  const shown = items.length === limit + 1 ? items : items.slice(0, limit);
  const count = Math.min(MORE_AT_A_TIME, items.length - shown.length);
  return (
    <>
      {children(shown)}
      {count > 0 && (
        <Button
          variant="plain"
          small
          label={t('insights.showMore', { count })}
          onPress={() => setLimit(limit + count)}
        />
      )}
    </>
  );
}
