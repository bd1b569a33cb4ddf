import { simulateRecords } from '@rdt/simulator';

import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/accessibility';
import { downloadExport } from '../support/exports';
import { expect, test } from '../support/fixtures';
import { aDog, aReaction, exportOf } from '../support/records';

const TIME = '2025-05-01T08:00:00+02:00';
const withSecret = exportOf({ reactions: [aReaction(TIME, { note: 'secret note' })] });

async function eraseEverything(owner, typed = 'DELETE') {
  await owner.tap('Delete all data and account');
  await owner.field('Type DELETE to confirm').fill(typed);
  await owner.tap('Delete everything');
}

async function signOut(owner) {
  await owner.tap('Sign out', 'Sign out and lock');
}

/** Whether any file or value that the browser keeps for the app has the text in it. */
const isStored = (page, text) =>
  page.evaluate(async (wanted) => {
    async function holds(entry) {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(wanted);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    }
    return (
      JSON.stringify(localStorage).includes(wanted) || holds(await navigator.storage.getDirectory())
    );
  }, text);

test('acceptance 11: delete all data', async ({ owner, page }) => {
  await owner.arrive();
  await owner.restore(withSecret);
  expect(await isStored(page, 'secret note')).toBe(true);
  await owner.open('Settings');

  await eraseEverything(owner, 'delet');
  await expect(owner.text('Nothing was deleted. Type DELETE first.')).toBeVisible();
  await owner.field('Type DELETE to confirm').fill(' Delete ');
  const deleted = page.waitForResponse('**/account');
  await owner.tap('Delete everything');

  expect((await deleted).ok()).toBe(true);
  await expect(owner.button('Get started')).toBeVisible();
  for (const text of ['secret note', 'Biscuit', owner.email]) {
    expect(await isStored(page, text)).toBe(false);
  }
  await owner.signIn();
  await expect(owner.field('Name')).toHaveValue('');
});

test('acceptance 12: export', async ({ owner }) => {
  await owner.onboard('Biscuit');
  for (const note of ['Barked, then "settled"\nat the café 🐕', '=1+1', '-tired']) {
    await owner.log({ score: 5, note });
  }
  await owner.open('Settings');
  await expect(owner.text('Never')).toBeVisible();
  const { name, files } = await downloadExport(owner);

  expect(name).toMatch(/^reactive-dog-tracker-[\d-]{10}\.zip$/);
  expect(Object.keys(files).sort()).toEqual([
    'dogs.csv',
    'events.csv',
    'log-001.json',
    'reactions.csv',
    'walks.csv',
  ]);
  expect(JSON.parse(files['log-001.json'])).toMatchObject({
    dogs: [{ name: 'Biscuit' }],
    reactions: [{ score: 5 }, { note: '=1+1' }, { note: '-tired' }],
  });
  expect(files['reactions.csv'].trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining(',"Barked, then ""settled""\nat the café 🐕",'),
    expect.stringContaining(`,"'=1+1",`),
    expect.stringContaining(`,"'-tired",`),
  ]);
  await expect(owner.text(/^Today, \d/)).toBeVisible();
});

test('the exported zip brings the log back after everything was deleted', async ({ owner }) => {
  await owner.arrive();
  await owner.restore(simulateRecords({ reactions: 60, walks: 30, days: 30, now: TIME }));
  await owner.open('Settings');
  const first = await downloadExport(owner);
  await eraseEverything(owner);
  await owner.signIn();
  await owner.restore(first);
  await owner.open('Settings');
  expect((await downloadExport(owner)).files).toEqual(first.files);
});

test('the owner is told that a draft is not in the export', async ({ owner, page }) => {
  await owner.onboard();
  await owner.tap('Log reaction');
  await owner.fillSheet({ score: 5 });
  await page.keyboard.press('Escape');
  await expect(owner.text('Not saved yet')).toBeVisible();
  await owner.open('Settings');
  await owner.tap('Save to a folder');
  await expect(owner.text('1 draft is not saved yet')).toBeVisible();
  await downloadExport(owner, 'Export without it');
  await expect(owner.text('Export saved.')).toBeVisible();
});

test('deleting offline wipes the log, says so, and tells the server later', async ({
  owner,
  page,
  context,
}) => {
  await owner.arrive();
  await owner.restore(withSecret);
  await owner.open('Settings');
  await context.setOffline(true);
  await eraseEverything(owner);
  await expect(owner.text('The server could not be reached')).toBeVisible();
  expect(await isStored(page, 'secret note')).toBe(false);

  await context.setOffline(false);
  const calls = [];
  page.on(
    'request',
    (request) => request.method() !== 'GET' && calls.push(new URL(request.url()).pathname),
  );
  await owner.signIn();
  expect(calls).toEqual(['/account', '/auth/code', '/auth/verify']);
});

test('a second address sees nothing of the first, and cannot erase it', async ({ owner }) => {
  await owner.onboard('Biscuit');
  await owner.open('Settings');
  await signOut(owner);
  await owner.signIn(`second-${owner.email}`);
  await expect(owner.field('Name')).toHaveValue('');
  await signOut(owner);
  await owner.signIn(`second-${owner.email}`);
  await eraseEverything(owner);
  await owner.signIn();
  await expect(owner.button('Biscuit, switch dog')).toBeVisible();
});

test('deleting one dog’s data leaves none of it, and all of the other’s', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  await owner.restore({ ...withSecret, dogs: [aDog(), aDog({ id: 'fern', name: 'Fern' })] });
  await owner.open('Settings');
  await owner.tap("Delete a dog's data", 'Biscuit · 1 log', 'Delete Biscuit');
  await expect(owner.text('Biscuit has been deleted')).toBeVisible();
  expect(await isStored(page, 'secret note')).toBe(false);
  await owner.open('Home');
  await expect(owner.button('Fern, switch dog')).toBeVisible();
});

test('the switches last, and with Location off a walk keeps no places', async ({
  owner,
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.5, longitude: 13.3 });
  await owner.onboard();
  await owner.open('Settings');
  const switches = [/^Location/, /^Record routes/, /^Diagnostics/].map((name) =>
    page.getByRole('switch', { name }),
  );
  for (const [index, checked] of [true, true, false].entries()) {
    await expect(switches[index]).toBeChecked({ checked });
    await switches[index].click();
    await expect(switches[index]).toBeChecked({ checked: !checked });
  }
  await page.reload();
  await owner.tap('Start walk');
  await owner.log({}, 'Reaction!');
  await owner.tap('End walk', 'Save');
  await owner.open('Settings');
  await page.evaluate(() =>
    dispatchEvent(new ErrorEvent('error', { error: new RangeError('secret note') })),
  );

  const { files } = await downloadExport(owner);
  expect(JSON.parse(files['log-001.json'])).toMatchObject({
    walks: [{ route: [] }],
    reactions: [{ lat: null }],
  });
  expect(files['error-log.csv']).toContain('RangeError');
  expect(files['error-log.csv']).not.toContain('secret');
});

for (const [what, settle] of [
  ['an export', (owner) => downloadExport(owner, 'Export')],
  ['it is dismissed', (owner) => owner.tap('Dismiss the export reminder')],
]) {
  test(`Home mentions the backup from the 100th log until ${what}`, async ({ owner }) => {
    await owner.arrive();
    await owner.restore(exportOf({ reactions: Array.from({ length: 99 }, () => aReaction(TIME)) }));
    await expect(owner.text('only backup')).toBeHidden();
    await owner.log();
    await expect(owner.text('only backup')).toBeVisible();
    await settle(owner);
    await expect(owner.text('only backup')).toBeHidden();
  });
}

test('a long restore shows its progress, and cancelling it changes nothing', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  await owner.pickExport(
    simulateRecords({ reactions: 30_000, walks: 3000, days: 1800, now: TIME }),
  );
  await expect(page.getByRole('progressbar', { name: 'Restoring' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await owner.tap('Cancel');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.reload();
  await expect(owner.field('Name')).toBeVisible();
});

test('Settings is accessible, also on a small phone with large text', async ({ owner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await owner.arrive();
  await expect(owner.button('Restore from export')).toBeInViewport();
  await expectNothingClipped(page);
  await owner.saveDog('Biscuit');
  await owner.open('Settings');
  await expectAccessible(page);
  await expectNothingClipped(page);
  await owner.tap('Delete all data and account');
  await expectAccessible(page);
  await expectNothingClipped(page);
});
