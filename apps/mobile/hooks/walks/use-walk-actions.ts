import type { Dog, Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { showFailure, useAction } from '@/hooks/ui/use-action';
import type { Database } from '@/lib/db/database';
import { readUser } from '@/lib/db/users';
import { activeWalks, deleteWalk, endWalk, startWalk, walksAlongside } from '@/lib/db/walks';
import { t } from '@/lib/i18n';
import { joinNames } from '@/lib/i18n/describe-walk';
import { locationSource } from '@/lib/location/source';
import { syncTracking } from '@/lib/location/tracking';
import { phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';

const askAboutSecondWalk = (name: string) =>
  ask({
    title: t('walks.second.title', { name }),
    message: t('walks.second.message'),
    choices: [
      { answer: 'resume', label: t('walks.second.resume') },
      { answer: 'restart', label: t('walks.second.restart'), destructive: true },
    ],
  });

/** The dog alone, with any one of the others, or with all. Resolves with none on backing out. */
async function askWhoIsComing(dog: Dog, others: Dog[]): Promise<Dog[]> {
  if (others.length === 0) return [dog];
  const parties = [[dog], ...others.map((other) => [dog, other])];
  if (others.length > 1) parties.push([dog, ...others]);
  const choices = parties.map((party, index) => ({ answer: `${index}`, label: joinNames(party) }));
  const answer = await ask({ title: t('walks.whoIsComing'), choices });
  return parties[Number(answer ?? NaN)] ?? [];
}

/** Dogs that set off together come back together. */
async function endTogether(db: Database, walk: Walk) {
  const now = phoneStamp();
  for (const each of [walk, ...(await walksAlongside(db, walk))]) await endWalk(db, each, now);
}

export function useWalkStarter(dog: Dog) {
  const navigation = useNavigation();
  const { db } = useLocker();
  const dogs = useDogs();
  const write = useDbWrite();

  /** The only place that asks for the permission. The walk runs whatever the answer. */
  async function askForLocation() {
    if (!(await readUser(db))?.locationEnabled) return;
    await locationSource.requestPermission();
    await syncTracking(db);
  }

  return useAction(async () => {
    const running = (await activeWalks(db)).find(({ dogId }) => dogId === dog.id);
    if (running) {
      const answer = await askAboutSecondWalk(dog.name);
      if (answer === 'resume') navigation.navigate('Walk', { walkId: running.id });
      if (answer !== 'restart') return;
      await write((db) => endTogether(db, running));
    }
    const out = (await activeWalks(db)).map(({ dogId }) => dogId);
    const atHome = dogs.filter(({ id }) => id !== dog.id && !out.includes(id));
    const party = await askWhoIsComing(dog, atHome);
    const now = phoneStamp();
    const [walk] = await write((db) =>
      Promise.all(party.map(({ id }) => startWalk(db, { id: randomUUID(), dogId: id, now }))),
    );
    if (!walk) return;
    navigation.navigate('Walk', { walkId: walk.id });
    askForLocation().catch(showFailure);
  }).run;
}

export function useEndWalk(walk: Walk) {
  const navigation = useNavigation();
  const write = useDbWrite();
  return useAction(() =>
    write(async (db) => {
      await endTogether(db, walk);
      // The summary takes the walk screen's place, so that Back does not return to a dead walk.
      navigation.goBack();
      navigation.navigate('WalkForm', { walkId: walk.id, justEnded: true });
    }),
  ).run;
}

const askAboutDeleting = (count: number) =>
  ask<'keep' | 'delete'>({
    title: t('walks.delete.title'),
    message: count ? t('walks.delete.withReactions', { count }) : t('walks.delete.plain'),
    choices: count
      ? [
          { answer: 'keep', label: t('walks.delete.keep') },
          { answer: 'delete', label: t('walks.delete.all'), destructive: true },
        ]
      : [{ answer: 'keep', label: t('walks.delete.confirm'), destructive: true }],
  });

export function useDeleteWalk(walk: Walk, reactionCount: number) {
  const navigation = useNavigation();
  const write = useDbWrite();
  return useAction(async () => {
    const itsReactions = await askAboutDeleting(reactionCount);
    if (!itsReactions) return;
    await write(async (db) => {
      await deleteWalk(db, walk.id, itsReactions, phoneStamp());
      navigation.goBack();
    });
    showNotice({ message: t('walks.deleted') });
  }).run;
}
