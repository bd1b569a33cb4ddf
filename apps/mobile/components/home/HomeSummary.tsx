import type { Dog } from '@rdt/core';

import { RecoveryQuestion } from '@/components/reactions/RecoveryQuestion';
import { TipsCard } from '@/components/reactions/TipsCard';
import { ExportReminder } from '@/components/settings/ExportReminder';
import { DraftList } from '@/components/shell/DraftList';
import { EmptyState } from '@/components/ui';
import type { HomeData } from '@/lib/db/home';
import { t } from '@/lib/i18n';

import { ForNextTime } from './ForNextTime';
import { Highlights } from './Highlights';
import { ScoresToConfirm } from './ScoresToConfirm';
import { StatusCard } from './StatusCard';
import { WeekCard } from './WeekCard';

export function HomeSummary({ dog, home }: { dog: Dog; home: HomeData }) {
  if (home.empty) {
    return (
      <>
        <DraftList />
        <EmptyState
          icon="paw"
          message={t('home.empty')}
          hint={t('home.emptyHint', { name: dog.name })}
        />
      </>
    );
  }
  const weekHasLogs = [home.week, home.weekBefore].some(
    (days) => days && days.count + days.walks > 0,
  );
  return (
    <>
      <StatusCard status={home.status} name={dog.name} />
      <ScoresToConfirm />
      <ForNextTime dogId={dog.id} />
      {weekHasLogs && <WeekCard {...home} />}
      {home.timed && home.status.kind !== 'recovering' && (
        <RecoveryQuestion reaction={home.timed} />
      )}
      <DraftList />
      <TipsCard dog={dog} {...home} />
      <Highlights {...home} />
      <ExportReminder />
    </>
  );
}
