import type { Locker } from '../auth/locker';
import { listDogs } from '../db/dogs';
import { listDrafts } from '../db/drafts';

/** Removes every photo that no dog or draft has: replaced ones, a deleted dog's, discarded ones. */
export async function sweepPhotos({ db, photos }: Locker): Promise<void> {
  const drafted = (await listDrafts(db)).flatMap((draft) =>
    draft.kind === 'dog' ? draft.form : [],
  );
  const dogs = [...(await listDogs(db)), ...drafted];
  await photos.keepOnly(dogs.flatMap(({ photoUri }) => photoUri ?? []));
}
