import {
  isCalm,
  type Reaction,
  type RecoveryComparison,
  type RecoveryGuidance,
  type Selection,
  type SnapOrBite,
  snapOrBite,
  splitDetails,
} from '@rdt/core';

import type { Accent, IconName } from '@/theme';

import { t } from '.';
import { adviceFor, type AdvisedDog, slowRecoveryAdvice, type Trigger } from './describe-advice';
import { formatRecovery } from './format';

export interface TipText {
  icon: IconName;
  accent: Accent;
  title: string;
  /** The figures that made the rule fire. */
  why?: string;
  advice?: string;
}

export interface LinkedTip extends TipText {
  /** The logs behind the tip, under a title, or its one reaction. */
  opens?: { title: string; selection: Selection } | { reactionId: string };
}

export const restTip = (): TipText => ({
  icon: 'sleep',
  accent: 'moderate',
  title: t('guidance.rest.title'),
  advice: t('guidance.rest.advice'),
});

const COMPARISON_LOOKS = {
  first: { icon: 'timer-outline', accent: 'tint' },
  aboveMedian: { icon: 'timer-sand', accent: 'moderate' },
  asUsual: { icon: 'timer-outline', accent: 'tint' },
  quicker: { icon: 'check', accent: 'calm' },
} as const;

const triggerOf = (reaction: Reaction): Trigger => ({
  category: reaction.triggerCategory,
  details: splitDetails(reaction.triggerDetail),
});

type Comparison = { kind: 'first' } | Omit<Exclude<RecoveryComparison, { kind: 'first' }>, 'count'>;

/** How a recovery time compares with the earlier ones. It leaves the time itself to the screen. */
export function comparisonTip(dog: AdvisedDog, trigger: Trigger, comparison: Comparison): TipText {
  const { kind } = comparison;
  const tip = { ...COMPARISON_LOOKS[kind], title: t(`guidance.${kind}.title`) };
  if (kind === 'first') return { ...tip, why: t('guidance.first.why') };
  if (kind === 'asUsual') return tip;
  return {
    ...tip,
    why: t('guidance.before', { name: dog.name, median: formatRecovery(comparison.earlierMedian) }),
    advice: kind === 'quicker' ? t('guidance.quicker.advice') : slowRecoveryAdvice(dog, trigger),
  };
}

/** None after a calm log. None after a snap or bite either: that is not to be tried again. */
function triggerAdvice(dog: AdvisedDog, reaction: Reaction): string | undefined {
  if (isCalm(reaction.score) || snapOrBite(reaction.behaviours)) return undefined;
  return adviceFor(dog, reaction.triggerCategory, splitDetails(reaction.triggerDetail))[0];
}

/** A reaction's own tips. Rest advice comes first. */
export function reactionTips(
  dog: AdvisedDog,
  reaction: Reaction,
  guidance: RecoveryGuidance | null,
): TipText[] {
  const tips: TipText[] = [];
  if (guidance?.rest) tips.push(restTip());
  if (guidance) tips.push(comparisonTip(dog, triggerOf(reaction), guidance.comparison));
  const advice = triggerAdvice(dog, reaction);
  if (advice) {
    tips.push({ icon: 'lightbulb-on', accent: 'tint', title: t('guidance.nextTime'), advice });
  }
  return tips;
}

/** The least that must be said on saving. Empty when there is nothing to say. */
export function briefGuidance(
  dog: AdvisedDog,
  reaction: Reaction,
  guidance: RecoveryGuidance | null,
): string {
  const grave = snapOrBite(reaction.behaviours);
  const comparison = guidance?.comparison;
  const pressing = [
    grave && t(`guidance.snapOrBite.brief.${grave}`, { name: dog.name }),
    guidance?.rest && t('guidance.rest.brief'),
    ...(comparison?.kind === 'aboveMedian'
      ? [
          t('guidance.aboveMedian.brief', { median: formatRecovery(comparison.earlierMedian) }),
          slowRecoveryAdvice(dog, triggerOf(reaction)),
        ]
      : []),
  ].filter(Boolean);
  if (pressing.length > 0) return pressing.join(' ');
  const praise = comparison?.kind === 'quicker' && `${t('guidance.quicker.title')}.`;
  return [praise, triggerAdvice(dog, reaction)].filter(Boolean).join(' ');
}

const AFTER_EITHER = [
  ['space', 'arrow-expand-horizontal'],
  ['avoid', 'hand-back-right-outline'],
  ['vet', 'stethoscope'],
] as const;

const STEPS = {
  snap: AFTER_EITHER,
  bite: [['wound', 'bandage'], ...AFTER_EITHER, ['report', 'file-document-outline']],
} as const;

/** What to do after a snap or bite, the most urgent first. */
export const stepsAfter = (kind: SnapOrBite, name: string): { icon: IconName; text: string }[] =>
  STEPS[kind].map(([step, icon]) => ({ icon, text: t(`guidance.snapOrBite.${step}`, { name }) }));
