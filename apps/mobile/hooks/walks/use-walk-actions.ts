import type { Dog, Walk } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { showFailure, useAction } from '@/hooks/ui/use-action';
import { readUser } from '@/lib/db/users';
import { activeWalks, deleteWalk, endWalk, startWalk } from '@/lib/db/walks';
import { t } from '@/lib/i18n';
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

export function useWalkStarter(dog: Dog) {
  const navigation = useNavigation();
  const { db } = useLocker();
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
      await write((db) => endWalk(db, running, phoneStamp()));
    }
    const start = { id: randomUUID(), dogId: dog.id, now: phoneStamp() };
    const walk = await write((db) => startWalk(db, start));
    navigation.navigate('Walk', { walkId: walk.id });
    askForLocation().catch(showFailure);
  }).run;
}

export function useEndWalk(walk: Walk) {
  const navigation = useNavigation();
  const write = useDbWrite();
  return useAction(() =>
    write(async (db) => {
      await endWalk(db, walk, phoneStamp());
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
