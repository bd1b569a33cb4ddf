import type { Locker } from '../auth/locker';
import { listDogs } from '../db/dogs';

/** Removes every photo that no dog has: replaced ones, a deleted dog's, and those never saved. */
export async function sweepPhotos({ db, photos }: Locker): Promise<void> {
  const dogs = await listDogs(db);
  await photos.keepOnly(dogs.flatMap(({ photoUri }) => photoUri ?? []));
}
