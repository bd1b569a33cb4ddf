import path from 'node:path';

import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const PHOTO = path.join(__dirname, '../../mobile/assets/icon.png');

test('a profile keeps every field and its photo, and its notes show when a walk starts', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  await owner.tap('Save');
  await expect(owner.text('Enter your dog’s name.')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await owner.tap('Choose photo');
  await (await chooser).setFiles(PHOTO);
  await expect(owner.button('Remove photo')).toBeVisible();
  await owner.field('Breed').fill('Collie cross');
  await page.getByLabel('Birth date', { exact: true }).fill('2022-04-18');
  await owner.field('Threshold notes').fill('Fine across the road');
  await owner.saveDog('  Biscuit ', ['Female', 'Noise']);

  await page.reload();
  await expect(owner.button('Biscuit, switch dog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
  await owner.open('Dogs');
  await expectAccessible(page);
  await owner.tap(/^Biscuit Collie cross/);
  await expect(page.getByLabel('Birth date', { exact: true })).toHaveValue('2022-04-18');
  await expect(owner.button('Female')).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(page);

  await owner.tap('Back', 'Add a dog');
  await expect(owner.field('Name')).toHaveValue('');
  await owner.tap('Back');
  await owner.open('Home');
  await owner.tap('Start walk');
  await expect(owner.text('Fine across the road')).toBeVisible();
});

test('the active dog is remembered, and deleting it or the last dog leads somewhere', async ({
  owner,
  page,
}) => {
  await owner.onboard('Pip');
  await owner.addDog('Biscuit');
  await owner.log();
  await page.reload();
  await owner.tap('Biscuit, switch dog');
  await expectAccessible(page);
  await owner.tap('Cancel');

  await owner.open('Dogs');
  await owner.tap('Biscuit', 'Delete', 'Cancel', 'Delete');
  await expectAccessible(page);
  await owner.tap('Delete Biscuit');
  await owner.open('Home');
  await expect(owner.button('Pip, switch dog')).toBeVisible();
  await expect(owner.text('No logs yet')).toBeVisible();

  await owner.open('Dogs');
  await owner.tap('Pip', 'Delete', 'Delete Pip');
  await expect(owner.text('Meet your dog')).toBeVisible();
});

test('Trainers is static text that collects nothing', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Open menu');
  await expectAccessible(page);
  await page.getByRole('navigation').getByRole('button', { name: 'Trainers' }).click();

  await expect(page.getByRole('heading', { name: 'Trainers – coming soon' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
});
