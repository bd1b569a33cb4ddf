import { asCalmTap, type Category, type Dog, presetReaction } from '@rdt/core';
import { randomUUID } from 'expo-crypto';

import { useLocker } from '@/hooks/account/use-locker';
import { useAction } from '@/hooks/ui/use-action';
import { feelPress } from '@/lib/display/haptics';
import { positionAtPress } from '@/lib/location/position-at-press';
import { phoneStamp } from '@/lib/time/phone-clock';
import { openSheet } from '@/stores/sheet-store';

import { useReactionWrites } from './use-reaction-writes';
import { useLikelyCategories } from './use-suggestions';

/** The ways to start a log. The time and the position are those of the press. */
export function useNewReaction(dog: Dog) {
  const { db } = useLocker();
  const likely = useLikelyCategories(dog);
  const { add } = useReactionWrites();

  function press() {
    const at = Date.now();
    feelPress();
    return {
      start: { id: randomUUID(), dogId: dog.id, occurredAt: phoneStamp(at) },
      locating: positionAtPress(db, at),
    };
  }

  const open = useAction(async () => {
    const { start, locating } = press();
    openSheet({
      reaction: presetReaction({ ...start, triggerCategory: await likely.first() }),
      locating,
    });
  });

  const calm = useAction((triggerCategory: Category) => {
    const { start, locating } = press();
    return add(asCalmTap(presetReaction({ ...start, triggerCategory })), locating);
  });

  return { likelyCategories: likely.categories, openSheet: open.run, saveCalm: calm.run };
}
