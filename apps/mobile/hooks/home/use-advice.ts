import type { Category, Dog } from '@rdt/core';

import { useDogById } from '@/hooks/dogs/use-dogs';
import { adviceFor, type AdvisedDog } from '@/lib/i18n/describe-advice';

import { useHome } from './use-home';

export function useAdvisedDog(dogId: string): AdvisedDog {
  const { name } = useDogById(dogId);
  return { name, walked: useHome(dogId).data?.everWalked ?? true };
}

/** Returns a function that gives this dog's advice for a trigger, the best first. */
export function useAdvice({ id }: Pick<Dog, 'id'>) {
  const dog = useAdvisedDog(id);
  return (category: Category, details?: readonly string[]) => adviceFor(dog, category, details);
}
