import { SAMPLE_NAMES, sampleDog } from '@rdt/simulator';

import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { cycle, daily, daysAgo, NOW, openInsights } from '../support/insights';
import { aDog, anEvent, aReaction, exportOf } from '../support/records';

/** Taps "Make PDF", and returns the document that the print dialog was opened for. */
async function printSummary(owner) {
  const printed = owner.page.evaluate(
    () =>
      new Promise((resolve) => {
        const watch = ({ target }) => {
          if (target.tagName !== 'IFRAME') return;
          target.contentWindow.print = () => resolve(target.srcdoc);
        };
        document.addEventListener('load', watch, { capture: true });
      }),
  );
  await owner.tap('Make PDF');
  const sheet = await owner.page.context().newPage();
  await sheet.setContent(await printed);
  return sheet;
}

const MARKUP = '<img src=x onerror=alert(1)> & "co"';

test('the summary has the verdicts, events and every bite, no positions, and notes only if asked', async ({
  owner,
  page,
}) => {
  const file = exportOf({
    dogs: [aDog({ breed: MARKUP, thresholdNotes: 'Private threshold' })],
    reactions: [
      ...daily(28, cycle(28, [7, 8]), { recoveryMinutes: 20 }),
      ...daily(1, cycle(27, [3, 4]), { recoveryMinutes: 6, lat: 52.5151, lng: 13.3512 }),
      aReaction(daysAgo(0), {
        score: 10,
        triggerCategory: 'person',
        triggerDetail: '</td><script>alert(1)</script>',
        behaviours: ['growl', 'bite'],
        note: 'Private note',
      }),
      aReaction(daysAgo(200), { behaviours: ['snap'] }),
    ],
    events: [anEvent('2026-11-02', { label: 'Front-clip harness', note: 'Private event note' })],
  });
  await openInsights(owner, file);
  await owner.tap('Share a summary');
  await expectAccessible(page);

  const sheet = await printSummary(owner);
  const text = await sheet.locator('body').innerText();
  for (const part of [
    MARKUP,
    '</td><script>alert(1)</script>',
    'Scores are improving',
    '7.5\u00a0(28\u00a0logs)',
    'Since event 1: Front-clip harness',
    '1 was logged before this period.',
    'Usually settles in 6 min',
    'Noticed the trigger but stayed calm',
  ]) {
    expect(text).toContain(part);
  }
  await expect(sheet.locator('section', { hasText: 'Snaps and bites' })).toContainText(
    /29 Nov 2026, 09:00\s*10\s*Bite: Person/,
  );
  await expect(sheet.locator('img, script')).toHaveCount(0);
  expect(await sheet.content()).not.toMatch(/Private|52\.51|13\.35/);

  await page.getByRole('switch', { name: 'Include my notes' }).click();
  await owner.tap('All');
  const whole = await printSummary(owner);
  await expect(whole.locator('.note')).toHaveText([
    'Private threshold',
    'Private note',
    'Private event note',
    'Private note',
  ]);
  await expect(whole.getByText('Snap:', { exact: true }).first()).toBeVisible();
  expect(await whole.content()).not.toMatch(/52\.51|13\.35/);
});

for (const name of SAMPLE_NAMES) {
  test(`the whole log of the ${name} sample fits on two pages`, async ({ owner }) => {
    await openInsights(owner, sampleDog(name, NOW));
    await owner.tap('Share a summary', 'All');
    const pdf = await (await printSummary(owner)).pdf({ format: 'Letter' });
    expect([1, 2]).toContain(pdf.toString('latin1').match(/\/Type \/Page\b/g).length);
  });
}
