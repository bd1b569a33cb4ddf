import { asCalmTap, type Category, type Dog, presetReaction, type Stamp } from '@rdt/core';
import { randomUUID } from 'expo-crypto';

import { useLocker } from '@/hooks/account/use-locker';
import { showFailure, useAction } from '@/hooks/ui/use-action';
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

  function openAt(occurredAt: Stamp, locating: SheetOpening['locating']) {
    likely
      .first()
      .then((category) =>
        openSheet({ reaction: preset(occurredAt, category), locating, isBlank: true }),
      )
      .catch(showFailure);
  }

  const calm = useAction(async (category: Category) => {
    const { at, locating } = press();
    const isPractice = await isPractising(db, dog.id, at);
    await add(asCalmTap({ ...preset(phoneStamp(at), category), isPractice }), locating);
  });

  return {
    likelyCategories: likely.categories,
    openSheet() {
      const { at, locating } = press();
      openAt(phoneStamp(at), locating);
    },
    /** For a reaction that happened at that time. It takes no position. */
    openSheetAt: (occurredAt: Stamp) => openAt(occurredAt, null),
    saveCalm: calm.run,
  };
}
