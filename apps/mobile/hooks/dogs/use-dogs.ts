import type { Dog } from '@rdt/core';
import { createContext, use } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { showFailure } from '@/hooks/ui/use-action';
import { updateSettings } from '@/lib/db/users';
import { useDogStore } from '@/stores/dog-store';
import { clearConfirmation } from '@/stores/notice-store';

export const DogsContext = createContext<readonly Dog[]>([]);

export const useDogs = (): readonly Dog[] => use(DogsContext);

/** The dog with that id or, if it has just been deleted, the first. Only for use once there is one. */
export function useDogById(id: string | null): Dog {
  const dogs = useDogs();
  const dog = dogs.find((each) => each.id === id) ?? dogs[0];
  if (!dog) throw new Error('useDogById needs at least one dog');
  return dog;
}

export const useActiveDog = (): Dog => useDogById(useDogStore((state) => state.activeDogId));

export function useSwitchDog(): (dogId: string) => void {
  const { db } = useLocker();
  return (activeDogId) => {
    clearConfirmation();
    useDogStore.setState({ activeDogId });
    updateSettings(db, { activeDogId }).catch(showFailure);
  };
}
