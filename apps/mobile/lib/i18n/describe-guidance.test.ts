import { CATEGORIES, CATEGORY_TRAITS, recoveryGuidance } from '@rdt/core';

import { aReaction } from '@/testing/records';

import { t } from '.';
import { adviceFor } from './describe-advice';
import { briefGuidance, reactionTips, stepsAfter } from './describe-guidance';
import { guidance } from './en/guidance';

const WALKED = { name: 'Otto', walked: true };
const NEVER_WALKED = { name: 'Otto', walked: false };
const SLOW = recoveryGuidance(25, [10]);

describe('advice', () => {
  test.each([
    ['person', 'Visitor', /quiet room/, /Step aside/],
    ['noise', ' door BELL', /bell/, /refuge.*bell/],
    ['unpredictable', 'No visible cause', /what came before/, /corners|routes/],
    ['vehicle', 'skateboards', /hear the wheels/, /undefined/],
  ])('for %s, "%s" is the detail’s own', (category, detail, first, nowhere) => {
    const lines = adviceFor(WALKED, category, [detail]);
    expect(lines[0]).toMatch(first);
    expect(lines.join(' ')).not.toMatch(nowhere);
  });

  test('for an owner’s own detail is the category’s', () => {
    expect(adviceFor(WALKED, 'dog', ['Next door’s collie'])).toEqual(adviceFor(WALKED, 'dog'));
  });

  test('is never empty or repeated, and has no walks for a dog that is never walked', () => {
    for (const category of CATEGORIES) {
      const details = CATEGORY_TRAITS[category].details.map((key) => t(`vocabulary.detail.${key}`));
      const lines = adviceFor(WALKED, category, [...details, ...details]);
      expect(new Set(lines).size).toBe(lines.length);
      const atHome = adviceFor(NEVER_WALKED, category);
      expect(atHome.length).toBeGreaterThan(0);
      expect(atHome.join(' ')).not.toMatch(/walk/i);
    }
  });

  test('makes no medical claim, and blames nobody', () => {
    expect(JSON.stringify(guidance)).not.toMatch(
      /cortisol|hormone|72 hours|%|dominan|medic(ine|ation)|anxiety|comfort|breed|cure\b|streak|\bsafe/i,
    );
  });
});

describe('a slow recovery gets more distance and a shorter next time, in words that fit', () => {
  test.each([
    [WALKED, 'dog', null, /distance from triggers.*next walk shorter/],
    [NEVER_WALKED, 'dog', null, /distance from triggers.*next walk shorter/],
    [WALKED, 'noise', 'Fireworks', /distance.*inner room.*next walk shorter/],
    [NEVER_WALKED, 'noise', 'Fireworks', /distance.*inner room.*next outing shorter/],
    [NEVER_WALKED, 'person', 'Hat or hood, Visitor', /distance.*quiet room.*next outing shorter/],
  ])('%j, %s, %s', (dog, triggerCategory, triggerDetail, words) => {
    const reaction = aReaction({ triggerCategory, triggerDetail });
    expect(briefGuidance(dog, reaction, SLOW)).toMatch(words);
    expect(reactionTips(dog, reaction, SLOW)[0].advice).toMatch(words);
  });
});

test('a score of 8 with a usual recovery gets advice, and a calm one none', () => {
  const usual = recoveryGuidance(10, [10]);
  expect(briefGuidance(WALKED, aReaction({ score: 8 }), usual)).toMatch(/curve away/);
  expect(reactionTips(WALKED, aReaction({ score: 8 }), usual).at(-1).advice).toMatch(/curve away/);
  expect(briefGuidance(WALKED, aReaction({ score: 2 }), usual)).toBe('');
});

test('on saving, a bite comes before rest, and rest before the comparison', () => {
  const bite = aReaction({ behaviours: ['snap', 'bite'] });
  expect(briefGuidance(WALKED, bite, recoveryGuidance(61, [10]))).toMatch(
    /^After a bite: if skin is broken.*consult a qualified trainer or vet.*10 min before/,
  );
});

test('a snap has a bite’s steps but the wound and the report, and no advice to try again', () => {
  const texts = (kind) => stepsAfter(kind, 'Otto').map(({ text }) => text);
  expect(texts('bite').slice(1, -1)).toEqual(texts('snap'));
  expect(texts('snap').join(' ')).toMatch(/space.*punish nothing.*do not test it again.*vet/);
  expect(reactionTips(WALKED, aReaction({ behaviours: ['snap'] }), null)).toEqual([]);
});
