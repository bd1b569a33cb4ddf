import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const EMPTY_HOME = 'No logs yet – start a walk or log a reaction.';

/** Signs in with the latest code, as far as the first dog. */
async function enterCode(owner, service, email = owner.email) {
  await owner.field('6-digit code').fill(await service.takeCode(email));
  await owner.tap('Sign in');
  await expect(owner.text('Meet your dog')).toBeVisible();
}

test('acceptance 1: fresh install', async ({ owner, page, service }) => {
  await page.goto(service.url);
  await expect(owner.text('Step 1 of 3')).toBeVisible();
  await expectAccessible(page);
  await owner.signIn();
  await expect(owner.text('Step 3 of 3')).toBeVisible();
  await expectAccessible(page);
  await owner.saveDog('Biscuit');

  await expect(owner.button('Biscuit, switch dog')).toBeVisible();
  await expect(owner.text(EMPTY_HOME)).toBeVisible();
  await expectAccessible(page);
});

test('a bad address and a wrong code are refused inline, and a resent code works', async ({
  owner,
  page,
  service,
}) => {
  await page.goto(service.url);
  await owner.tap('Get started');
  await owner.field('E-mail').fill('owner at example');
  await owner.tap('Send code');
  await expect(page.getByRole('alert')).toContainText('Enter an address such as');
  await expectAccessible(page);

  await owner.field('E-mail').fill(owner.email);
  await owner.tap('Send code');
  const code = await service.takeCode(owner.email);
  await owner.field('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await owner.tap('Sign in');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await expectAccessible(page);

  await owner.tap('Resend code');
  await expect(owner.text('A new code is on its way.')).toBeVisible();
  await enterCode(owner, service);
});

test('an address in another case and a spaced code open the same log', async ({
  owner,
  page,
  service,
}) => {
  await owner.onboard();
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await owner.tap('Get started');
  await owner.field('E-mail').fill(` ${owner.email.toUpperCase()} `);
  await owner.tap('Send code');
  const code = await service.takeCode(owner.email);
  await owner.field('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await owner.tap('Sign in');

  await expect(owner.button('Biscuit, switch dog')).toBeVisible();
});

test('an unreachable or silent service says "Connect to sign in"', async ({
  owner,
  page,
  service,
}) => {
  await page.clock.install();
  await page.goto(service.url);
  await owner.tap('Get started');
  await owner.field('E-mail').fill(owner.email);

  await page.route('**/auth/code', (route) => route.abort());
  await owner.tap('Send code');
  await expect(owner.text('Connect to sign in')).toBeVisible();

  await page.route('**/auth/code', () => undefined);
  await owner.tap('Send code');
  await expect(owner.text('Connect to sign in')).toBeHidden();
  await page.clock.fastForward(10_000);
  await expect(owner.text('Connect to sign in')).toBeVisible();
  await expect(owner.field('E-mail')).toHaveValue(owner.email);
});

test('a second tab is told so, and never shows an empty log', async ({
  owner,
  page,
  context,
  service,
}) => {
  await owner.onboard();
  const second = await context.newPage();
  await second.goto(service.url);
  await expect(second.getByText('The log is open in another tab')).toBeVisible();
  await expectAccessible(second);

  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: 'Biscuit, switch dog' })).toBeVisible();
});

async function askForCode(owner, service) {
  const { email } = owner;
  await owner.page.goto(service.url);
  await owner.tap('Get started');
  await owner.field('E-mail').fill(email);
  await owner.tap('Send code');
  await expect(owner.field('6-digit code')).toBeVisible();
  const code = await service.takeCode(email);
  return { code, wrong: code === '000000' ? '111111' : '000000' };
}

test('an address may have an ampersand and an international domain', async ({
  owner,
  page,
  service,
}) => {
  await page.goto(service.url);
  await owner.tap('Get started');
  await owner.field('E-mail').pressSequentially('r&d@bücher.example');
  await owner.tap('Send code');
  // A browser's e-mail field gives the domain in its ASCII spelling.
  await enterCode(owner, service, 'r&d@xn--bcher-kva.example');
});

test('a restart keeps the code step, for as long as the code works', async ({
  owner,
  page,
  service,
}) => {
  const { email } = owner;
  await page.clock.install();
  await askForCode(owner, service);
  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(owner.field('E-mail')).toHaveValue(email);

  await owner.tap('Send code');
  await expect(owner.field('6-digit code')).toBeVisible();
  await page.reload();
  await enterCode(owner, service);
});

test('after a wrong code the owner just types, and after five a new one is needed', async ({
  owner,
  page,
  service,
}) => {
  const { wrong } = await askForCode(owner, service);
  for (let tries = 0; tries < 5; tries++) {
    await expect(owner.field('6-digit code')).toHaveValue('');
    await expect(owner.field('6-digit code')).toBeFocused();
    await page.keyboard.type(wrong);
    await owner.tap('Sign in');
  }
  await expect(page.getByRole('alert')).toHaveText(/You need a new one/);
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText(/You need a new one/);
  await expectAccessible(page);

  await owner.tap('Resend code');
  await enterCode(owner, service);
});

test('"Use another address" during a slow request does not sign in as the first', async ({
  owner,
  page,
  service,
}) => {
  const { code } = await askForCode(owner, service);
  const held = new Promise((resolve) => void page.route('**/auth/verify', resolve, { times: 1 }));
  await owner.field('6-digit code').fill(code);
  await owner.tap('Sign in', 'Use another address');
  const answered = page.waitForEvent('requestfinished');
  await (await held).continue();
  await answered;

  const second = `second-${owner.email}`;
  await owner.field('E-mail').fill(second);
  await owner.tap('Send code');
  await enterCode(owner, service, second);
  await expect(owner.text(`Signed in as ${second}`)).toBeVisible();
});

test('a deletion says what is known of the server, on every step', async ({
  owner,
  page,
  service,
}) => {
  async function eraseAccount() {
    await owner.tap('Delete all data and account');
    await page.getByRole('dialog').getByRole('textbox').fill('delete');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Delete/ })
      .click();
  }
  await page.goto(service.url);
  await owner.signIn();
  const held = new Promise((resolve) => void page.route('**/account', resolve, { times: 1 }));
  await eraseAccount();
  await expect(owner.text('Asking the server')).toBeVisible();
  await owner.tap('Get started');
  await (await held).fulfill({ contentType: 'text/html', body: 'Accept the Wi-Fi terms' });
  await expect(owner.text('The server could not be reached')).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Try again');
  await expect(owner.text('Your log and your account are deleted.')).toBeVisible();

  await page.reload();
  await owner.signIn();
  await expect(owner.text('Meet your dog')).toBeVisible();
  const { token } = JSON.parse(await page.evaluate(() => localStorage.session));
  await page.request.delete(`${service.url}/account`, {
    headers: { authorization: `Bearer ${token}` },
  });
  await eraseAccount();
  await expect(owner.text('The server no longer knew this phone’s sign-in')).toBeVisible();
});
