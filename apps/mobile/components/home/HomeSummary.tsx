import type { Dog } from '@rdt/core';

import { RecoveryQuestion } from '@/components/reactions/RecoveryQuestion';
import { ExportReminder } from '@/components/settings/ExportReminder';
import { DraftList } from '@/components/shell/DraftList';
import { AfterFirstFrame } from '@/components/ui';
import type { HomeData } from '@/hooks/home/use-home';
import { t } from '@/lib/i18n';

import { ForNextTime } from './ForNextTime';
import { Highlights } from './Highlights';
import { LatestWin } from './LatestWin';
import { ScoresToConfirm } from './ScoresToConfirm';
import { Spotlight } from './Spotlight';
import { StatusCard } from './StatusCard';
import { WeekCard } from './WeekCard';

export function HomeSummary({ dog, home }: { dog: Dog; home: HomeData }) {
  const { id, name } = dog;
  const { empty, status, timed, win } = home;
  return (
    <>
      {empty ? (
        <Spotlight
          icon="paw"
          accent="tint"
          label={t('home.emptyLabel')}
          sentence={t('home.empty')}
          detail={t('home.emptyHint', { name })}
        />
      ) : (
        <StatusCard status={status} news={home.news} name={name} />
      )}
      <ScoresToConfirm />
      <DraftList />
      <ForNextTime dogId={id} />
      {timed && !home.recovering && <RecoveryQuestion reaction={timed} />}
      <WeekCard week={home.week} weekBefore={home.weekBefore} strip={home.strip} />
      <AfterFirstFrame>
        {win && <LatestWin walk={win} name={name} />}
        {!empty && <Highlights home={home} dog={dog} />}
        <ExportReminder />
      </AfterFirstFrame>
    </>
  );
}
