import type { Dog } from '@rdt/core';
import { createContext, use } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { showFailure } from '@/hooks/ui/use-action';
import { listDogs } from '@/lib/db/dogs';
import { updateSettings } from '@/lib/db/users';
import { useDogStore } from '@/stores/dog-store';

/** Read once, at the root. Everything below takes the dogs from `useDogs`. */
export const useDogList = () => useDbQuery(queryKeys.dogs, listDogs);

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
    useDogStore.setState({ activeDogId });
    updateSettings(db, { activeDogId }).catch(showFailure);
  };
}
