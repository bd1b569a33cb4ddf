import { dateOfDay, type Dog } from '@rdt/core';

import { useLocker } from '@/hooks/account/use-locker';
import { useAction } from '@/hooks/ui/use-action';
import { loadSummary } from '@/lib/db/summary';
import { offerPages } from '@/lib/summary/offer-pages';
import { summaryDocument } from '@/lib/summary/summary-document';
import { phoneClock } from '@/lib/time/phone-clock';

export function useShareSummary(dog: Dog, weeks: number, withNotes: boolean) {
  const { db } = useLocker();
  return useAction(async () => {
    const clock = phoneClock();
    const summary = await loadSummary(db, dog.id, clock, weeks);
    const html = summaryDocument({ dog, summary, today: clock.today, withNotes });
    await offerPages(html, `dog-summary-${dateOfDay(clock.today)}`);
  });
}
