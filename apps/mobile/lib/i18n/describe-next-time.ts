import {
  type Category,
  type Dog,
  type HomeSummary,
  knownDetails,
  type Lesson,
  likelyCategories,
  type Pattern,
  type Selection,
} from '@rdt/core';

import { categoryIcons } from '@/theme';

import { t } from '.';
import { adviceFor, type AdvisedDog } from './describe-advice';
import type { TipText } from './describe-guidance';
import { describePattern } from './describe-pattern';
import { formatAverage, formatCategory, formatTrigger, joinFacts } from './format';
import { formatWhere } from './format-insights';

export interface NextTimeLine extends TipText {
  /** The logs behind the line, and a title for them. */
  opens?: { title: string; selection: Selection };
}

const plural = (category: Category) => t(`vocabulary.categoryPlural.${category}`);

function patternWords(pattern: Pattern, dog: AdvisedDog): Pick<TipText, 'title' | 'advice'> {
  const { situation } = pattern;
  const averages = {
    inside: formatAverage(pattern.inside.average),
    outside: formatAverage(pattern.outside.average),
  };
  switch (situation.kind) {
    case 'detail': {
      const { category, detail } = situation;
      const values = { ...averages, detail, triggers: plural(category) };
      return {
        title: t(
          `home.nextTime.harder.${category === 'other' ? 'detailOfOther' : 'detail'}`,
          values,
        ),
        advice: adviceFor(dog, category, [detail])[0],
      };
    }
    case 'distance':
      return {
        title: t('home.nextTime.harder.distance', {
          ...averages,
          near: describePattern(situation).inside,
        }),
        advice: t('home.nextTime.try.distance'),
      };
    case 'timeOfDay':
      return {
        title: t('home.nextTime.harder.timeOfDay', {
          ...averages,
          time: t(`home.nextTime.times.${situation.time}`),
        }),
        advice: t(`home.nextTime.try.${dog.walked ? 'timeOfDay' : 'timeOfDayAtHome'}`),
      };
    case 'stacking':
      return {
        title: t('home.nextTime.harder.stacking', averages),
        advice: t('home.nextTime.try.stacking'),
      };
  }
}

function lessonLine(lesson: Lesson, dog: AdvisedDog): NextTimeLine {
  if (lesson.kind === 'pattern') {
    const { icon, inside } = describePattern(lesson.situation);
    const opens = { title: inside, selection: lesson.inside.selection };
    return { icon, accent: 'tint', ...patternWords(lesson, dog), opens };
  }
  const { category, calm, count, selection } = lesson;
  const where = formatWhere(lesson.distance);
  return {
    icon: categoryIcons[category],
    accent: 'calm',
    title: t('home.nextTime.calm', { where, triggers: plural(category), calm, count }),
    advice: t('home.nextTime.try.calmDistance'),
    opens: { title: joinFacts(formatCategory(category), where), selection },
  };
}

/** Claims nothing. Before the first log, it goes by the dog's profile. */
function generalLine(
  trigger: HomeSummary['likeliestTrigger'],
  dog: AdvisedDog & Pick<Dog, 'knownTriggers'>,
): NextTimeLine {
  const [category] = likelyCategories(trigger ? [trigger.category] : [], dog.knownTriggers);
  const detail = trigger
    ? trigger.commonestDetail?.detail
    : knownDetails(dog.knownTriggers, category)[0];
  const name = formatTrigger({ triggerCategory: category, triggerDetail: detail ?? null });
  const logs = trigger?.commonestDetail ?? trigger;
  return {
    icon: categoryIcons[category],
    accent: 'tint',
    title: detail ? name : t('home.nextTime.with', { triggers: plural(category) }),
    advice: adviceFor(dog, category, detail ? [detail] : [])[0],
    opens: logs ? { title: name, selection: logs.selection } : undefined,
  };
}

/** One or two lines. */
export function describeNextTime(home: HomeSummary, { name, knownTriggers }: Dog): NextTimeLine[] {
  const dog = { name, knownTriggers, walked: home.everWalked };
  if (home.lessons.length === 0) return [generalLine(home.likeliestTrigger, dog)];
  return home.lessons.map((lesson) => lessonLine(lesson, dog));
}
