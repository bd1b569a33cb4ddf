import { existsSync } from 'node:fs';
import path from 'node:path';

import { simulateRecords } from '@rdt/simulator';

import { expectAccessible } from '../support/accessibility';
import { downloadExport } from '../support/exports';
import { expect, test } from '../support/fixtures';

const WEB_BUILD = path.join(__dirname, '../../../dist/web');
const NOW = new Date().toISOString();
const HERE = { latitude: 48.2082, longitude: 16.3738 };

async function tour(owner) {
  await owner.onboard('Biscuit', ['Noise']);
  await owner.restore(simulateRecords({ reactions: 80, walks: 40, days: 60, now: NOW }));
  await owner.tap('Start walk', 'Juno');
  await owner.log({ score: 8, note: 'secret note', recovery: 12 }, 'Reaction!');
  await owner.tap('End walk', 'Save');

  await owner.open('History');
  await owner
    .button(/Score 8/)
    .first()
    .click();
  await expect(owner.text('secret note')).toBeVisible();
  await owner.tap('Back');
  for (const screen of ['Insights', 'Map', 'Dogs', 'Trainers', 'Settings']) {
    await owner.open(screen);
    await owner.page.waitForLoadState('networkidle');
  }

  await owner.page.getByRole('switch', { name: /^Diagnostics/ }).click();
  const { files } = await downloadExport(owner);
  expect(files['reactions.csv']).toContain(`${HERE.latitude},${HERE.longitude},secret note`);
  await owner.tap('Delete all data and account');
  await owner.field('Type DELETE to confirm').fill('DELETE');
  await Promise.all([owner.page.waitForResponse('**/account'), owner.tap('Delete everything')]);
}

test('a full tour asks only for the app’s own files and the three endpoints', async ({
  owner,
  page,
  context,
  service,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(HERE);
  const requests = [];
  const sockets = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => sockets.push(socket.url()));

  await tour(owner);

  const isOwnFile = (request) => {
    const { origin, pathname, search } = new URL(request.url());
    const isPlain = request.method() === 'GET' && origin === service.url && !search;
    return isPlain && existsSync(path.join(WEB_BUILD, decodeURIComponent(pathname)));
  };
  const others = requests
    .filter((request) => !/^(blob|data):/.test(request.url()) && !isOwnFile(request))
    .map((request) => [request.method(), request.url(), request.postDataJSON()]);
  const { email } = owner;
  expect(others).toEqual([
    ['POST', `${service.url}/auth/code`, { email }],
    ['POST', `${service.url}/auth/verify`, { email, code: expect.stringMatching(/^\d{6}$/) }],
    ['DELETE', `${service.url}/account`, null],
  ]);
  expect(sockets).toEqual([]);
  expect(JSON.stringify(requests.map((request) => request.headers()))).not.toMatch(
    /Biscuit|secret|48\.208|16\.373/,
  );
});

test('Settings leads to the privacy page', async ({ owner, page }) => {
  await owner.onboard();
  await owner.open('Settings');
  await owner.tap('How your data is kept');
  await expect(page.getByRole('heading', { name: 'Your log stays on this phone' })).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Back');
  await expect(owner.button('Export all data')).toBeVisible();
});
