import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const TYPES = [
  { trigger: 'Dog', detail: 'Behind a fence', sign: 'Stare', advice: 'before that fence' },
  { trigger: 'Person', detail: 'Courier', sign: 'Flee', advice: 'have parcels left outside' },
  { trigger: 'Noise', detail: 'Fireworks', sign: 'Tremble', advice: 'open a refuge' },
  { trigger: 'Unpredictable', detail: 'New object', sign: 'Hide', advice: 'look from afar' },
  { trigger: 'Vehicle', detail: 'Skateboard', sign: 'Chase', advice: 'hear the wheels' },
  { trigger: 'Other', detail: 'Cat', sign: 'Chase', advice: 'cats on walls' },
];

for (const { trigger, detail, sign, advice } of TYPES) {
  test(`${trigger}: from a new profile to fitting guidance, without typing`, async ({
    owner,
    page,
  }) => {
    await owner.onboard('Biscuit', [trigger]);
    await owner.log({ score: 6, chips: [detail, sign, '10 min'] });

    await expect(page.getByRole('status')).toContainText(`Saved: ${trigger} · ${detail}, score 6`);
    await expect(page.getByRole('status')).toContainText(advice);
  });
}

test('the sheet opens on the commonest trigger, with this dog’s own details first', async ({
  owner,
}) => {
  await owner.onboard('Biscuit', ['Noise']);
  for (const typed of ['Off lead', ' off  LEAD', 'Puppy']) {
    await owner.tap('Log reaction', 'Dog');
    await owner.field('Trigger detail').fill(typed);
    await owner.tap('Save');
  }
  await owner.tap('Log reaction');

  await expect(owner.button('Dog')).toHaveAttribute('aria-pressed', 'true');
  const suggestions = owner
    .sheet()
    .getByRole('group', { name: 'Suggested details' })
    .getByRole('button');
  await expect(suggestions).toHaveText([
    /^off lead$/i,
    'Puppy',
    'Head on',
    'Behind a fence',
    'Staring',
    'Large',
  ]);
});

test('a custom trigger shapes the first log, and removing it changes no record', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  await owner.tap('Add your own trigger');
  await owner.field('Your own trigger').fill('Trams');
  await page.getByRole('dialog').getByRole('button', { name: 'Vehicle' }).click();
  await expectAccessible(page);
  await owner.tap('Add');
  await owner.saveDog('Biscuit');
  await owner.log({ score: 5, chips: ['Trams'] });

  await owner.open('Dogs');
  await owner.tap(/^Biscuit Reacts to vehicles/, 'Remove Vehicle · Trams', 'Save');
  await owner.open('History');
  await expect(owner.button(/^Vehicle · Trams/)).toBeVisible();
});

test('for a noise, distance steps back', async ({ owner }) => {
  await owner.onboard('Biscuit', ['Noise']);
  await owner.tap('Log reaction');
  await expect(owner.field('Note')).toBeVisible();
  await expect(owner.sheet().getByRole('group').last()).toHaveAccessibleName('Distance');
});
