import { simulateRecords } from '@rdt/simulator';

import { expectAccessible } from '../support/accessibility';
import { countFilesHolding, setDiskFull, zeroOnDisk } from '../support/disk';
import { downloadExport } from '../support/exports';
import { expect, test } from '../support/fixtures';

const NOTE = 'on the page that goes';
const RECORDS = simulateRecords({
  reactions: 400,
  walks: 40,
  days: 700,
  now: new Date().toISOString(),
});
RECORDS.reactions[200].note = NOTE;

async function withHistory(owner) {
  await owner.arrive();
  await owner.restore(RECORDS);
}

const reactionsIn = ({ files }) => JSON.parse(files['log-001.json']).reactions.length;

test('damage that an export meets leads to a repair, an export of the rest, and a restore', async ({
  owner,
  page,
}) => {
  await owner.onboard();
  await owner.restore(RECORDS);
  // Home does not read the other dog's logs.
  await owner.switchTo('Biscuit');
  await owner.log({ score: 2 });
  await zeroOnDisk(page, NOTE);
  await owner.open('Settings');
  await owner.tap('Export all data');

  await expect(owner.text('Your log needs a repair')).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Repair the log');
  await expect(owner.text('Part of the log was lost')).toBeVisible();
  await expectAccessible(page);
  const read = parseInt(await owner.text(/^\d+ of 401$/).innerText());
  expect(read).toBeGreaterThan(350);
  expect(read).toBeLessThan(400);
  expect(reactionsIn(await downloadExport(owner))).toBe(read);

  await owner.restore(RECORDS);
  await page.reload();
  await owner.open('Settings');
  expect(reactionsIn(await downloadExport(owner))).toBe(401);
});

test('with its header gone, a log can be locked, then repaired whole, then erased', async ({
  owner,
  page,
}) => {
  await withHistory(owner);
  await zeroOnDisk(page, 100);
  await owner.tap('Sign out', 'Sign out and lock');
  await owner.signIn();

  await owner.tap('Repair the log');
  await expect(owner.text('Nothing was lost')).toBeVisible();
  await expect(owner.text('400 of 400')).toBeVisible();
  await owner.tap('Continue');
  await owner.log({ score: 3 });
  expect(await countFilesHolding(page, NOTE)).toBe(2);

  await owner.open('Settings');
  await owner.tap('Delete all data and account');
  await owner.field('Type DELETE to confirm').fill('DELETE');
  await owner.tap('Delete everything');
  await expect(owner.button('Get started')).toBeVisible();
  expect(await countFilesHolding(page, NOTE)).toBe(0);
});

test('when nothing can be read the app says so, and a backup restores', async ({ owner, page }) => {
  await withHistory(owner);
  await zeroOnDisk(page, Infinity);
  await owner.tap('Repair the log');
  await expect(owner.text('Nothing could be read')).toBeVisible();
  await expect(owner.button('Export all data')).toBeHidden();
  await owner.restore(RECORDS);
});

test('a full disk is named, with what to do about it', async ({ owner, page }) => {
  await owner.onboard();
  await setDiskFull(page, true);
  await owner.tap('Start walk');
  await expect(owner.text(/storage .* full\. Free up some space/)).toBeVisible();
});

test('a file that is no photo is refused in plain words', async ({ owner, page }) => {
  await owner.arrive();
  const chooser = page.waitForEvent('filechooser');
  await owner.tap('Choose photo');
  const buffer = Buffer.from('not a picture');
  await (await chooser).setFiles({ name: 'dog.jpg', mimeType: 'image/jpeg', buffer });
  await expect(owner.text('That file could not be read as a photo.')).toBeVisible();
});

test('any number of addresses can share a browser, and the first can still save', async ({
  owner,
  page,
}) => {
  test.slow();
  async function changeTo(email) {
    await owner.tap('Sign out', 'Sign out and lock');
    await owner.signIn(email);
  }
  await owner.onboard();
  await owner.open('Settings');
  for (let address = 2; address <= 12; address++) {
    await changeTo(`${address}-${owner.email}`);
    await expect(owner.field('Name')).toBeVisible();
  }
  await owner.tap('Sign out', 'Sign out and lock');
  const thirteenth = owner.signIn(`13-${owner.email}`);
  await expect(owner.text('Reload it to go on.')).toBeVisible();
  await page.reload();
  await thirteenth;
  await owner.signIn(`13-${owner.email}`);
  await owner.saveDog('Mochi');
  await owner.open('Settings');
  await changeTo(owner.email);
  await owner.log({ score: 2 });
  await expect(owner.button('Today: 1 calm')).toBeVisible();
});
