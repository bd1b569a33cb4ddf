import { asCalmTap, type Category, type Dog, presetReaction, type Stamp } from '@rdt/core';
import { randomUUID } from 'expo-crypto';

import { useLocker } from '@/hooks/account/use-locker';
import { useAction } from '@/hooks/ui/use-action';
import { isPractising } from '@/lib/db/reactions';
import { feelPress } from '@/lib/display/haptics';
import { positionAtPress } from '@/lib/location/position-at-press';
import { phoneStamp } from '@/lib/time/phone-clock';
import { openSheet, type SheetOpening } from '@/stores/sheet-store';

import { useReactionWrites } from './use-reaction-writes';
import { useLikelyCategories, useSuggestions } from './use-suggestions';

/** The ways to start a log for a dog. The time and the position are those of the press. */
export function useNewReaction(dog: Dog) {
  const { db } = useLocker();
  const likely = useLikelyCategories(dog);
  const { add } = useReactionWrites();
  // Read ahead, or the sheet's chips would change places under the thumb just after it opens.
  useSuggestions(dog);

  const preset = (occurredAt: Stamp, triggerCategory: Category) =>
    presetReaction({ id: randomUUID(), dogId: dog.id, occurredAt, triggerCategory });

  function press() {
    const at = Date.now();
    feelPress();
    return { at, locating: positionAtPress(db, at) };
  }

  async function openAt(occurredAt: Stamp, locating: SheetOpening['locating']) {
    openSheet({ reaction: preset(occurredAt, await likely.first()), locating, isBlank: true });
  }

  const now = useAction(() => {
    const { at, locating } = press();
    return openAt(phoneStamp(at), locating);
  });
  const earlier = useAction((occurredAt: Stamp) => openAt(occurredAt, null));
  const calm = useAction(async (category: Category) => {
    const { at, locating } = press();
    const isPractice = await isPractising(db, dog.id, at);
    await add(asCalmTap({ ...preset(phoneStamp(at), category), isPractice }), locating);
  });

  return {
    likelyCategories: likely.categories,
    openSheet: now.run,
    /** For a reaction that happened at that time. It takes no position. */
    openSheetAt: earlier.run,
    saveCalm: calm.run,
  };
}
