import {
  type CalmDistance,
  type Dog,
  type HomeSummary,
  knownDetails,
  likelyCategories,
  type Pattern,
  type Situation,
} from '@rdt/core';

import { categoryIcons } from '@/theme';

import { t } from '.';
import { adviceFor, type AdvisedDog } from './describe-advice';
import type { LinkedTip, TipText } from './describe-guidance';
import { describePattern } from './describe-pattern';
import {
  formatAverage,
  formatCategory,
  formatDistanceLimit,
  formatTrigger,
  joinFacts,
} from './format';
import { formatCalmFrom, formatTriggers, formatWhere } from './format-insights';

function patternWords(situation: Situation, dog: AdvisedDog): Pick<TipText, 'title' | 'advice'> {
  switch (situation.kind) {
    case 'detail':
      return {
        title: t('home.nextTime.harder.detail', { detail: situation.detail }),
        advice: adviceFor(dog, situation.category, [situation.detail])[0],
      };
    case 'distance':
      return {
        title: t('home.nextTime.harder.distance', { limit: formatDistanceLimit(situation.upTo) }),
        advice: t('home.nextTime.try.distance'),
      };
    case 'timeOfDay':
      return {
        title: t('home.nextTime.harder.timeOfDay', {
          time: t(`home.nextTime.times.${situation.time}`),
        }),
        advice: t(`home.nextTime.try.${dog.walked ? 'timeOfDay' : 'timeOfDayAtHome'}`),
      };
    case 'stacking':
      return { title: t('home.nextTime.harder.stacking'), advice: t('home.nextTime.try.stacking') };
  }
}

function patternLine({ situation, inside, outside }: Pattern, dog: AdvisedDog): LinkedTip {
  const text = describePattern(situation);
  return {
    ...patternWords(situation, dog),
    icon: text.icon,
    accent: 'tint',
    why: t('home.nextTime.figures', {
      inside: formatAverage(inside.average),
      outside: formatAverage(outside.average),
      rest: t(`home.nextTime.rest.${situation.kind}`),
    }),
    opens: { title: text.inside, selection: inside.selection },
  };
}

function calmLine({ category, distance, calm, count, selection }: CalmDistance): LinkedTip {
  return {
    icon: categoryIcons[category],
    accent: 'calm',
    title: formatCalmFrom(distance),
    why: t('home.nextTime.calm', { triggers: formatTriggers(category), calm, count }),
    advice: t('home.nextTime.try.calmDistance'),
    opens: { title: joinFacts(formatCategory(category), formatWhere(distance)), selection },
  };
}

/** Claims nothing. Before the first log, it goes by the dog's profile. */
function generalLine(
  trigger: HomeSummary['likeliestTrigger'],
  dog: AdvisedDog & Pick<Dog, 'knownTriggers'>,
): LinkedTip {
  const [category] = likelyCategories(trigger ? [trigger.category] : [], dog.knownTriggers);
  const detail = trigger
    ? trigger.commonestDetail?.detail
    : knownDetails(dog.knownTriggers, category)[0];
  const name = formatTrigger({ triggerCategory: category, triggerDetail: detail ?? null });
  const logs = trigger?.commonestDetail ?? trigger;
  return {
    icon: categoryIcons[category],
    accent: 'tint',
    title: detail ? name : t('home.nextTime.with', { triggers: formatTriggers(category) }),
    advice: adviceFor(dog, category, detail ? [detail] : [])[0],
    opens: logs ? { title: name, selection: logs.selection } : undefined,
  };
}

/** One or two lines. */
export function describeNextTime(home: HomeSummary, { name, knownTriggers }: Dog): LinkedTip[] {
  const dog = { name, knownTriggers, walked: home.everWalked };
  if (home.lessons.length === 0) return [generalLine(home.likeliestTrigger, dog)];
  return home.lessons.map((lesson) =>
    lesson.kind === 'pattern' ? patternLine(lesson, dog) : calmLine(lesson),
  );
}
