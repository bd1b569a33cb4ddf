import type { Category, Dog } from '@rdt/core';

import { useDbQuery } from '@/hooks/data/use-db';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { wasEverWalked } from '@/lib/db/home';
import { adviceFor, type AdvisedDog } from '@/lib/i18n/describe-advice';

export function useAdvisedDog(dogId: string): AdvisedDog {
  const { name } = useDogById(dogId);
  const { data: walked = true } = useDbQuery(['walked', dogId], (db) => wasEverWalked(db, dogId));
  return { name, walked };
}

/** Returns a function that gives this dog's advice for a trigger, the best first. */
export function useAdvice({ id }: Pick<Dog, 'id'>) {
  const dog = useAdvisedDog(id);
  return (category: Category, details?: readonly string[]) => adviceFor(dog, category, details);
}
