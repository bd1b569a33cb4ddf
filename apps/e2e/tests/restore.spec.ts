import { expectAccessible } from '../support/accessibility';
import { downloadExport } from '../support/exports';
import { expect, test } from '../support/fixtures';
import { aDog, anEvent, aReaction, aWalk, exportOf } from '../support/records';

const file = exportOf({
  walks: [aWalk('2025-05-01T08:00:00+02:00', '2025-05-01T08:30:00+02:00', { id: 'walk' })],
  reactions: ['08:05', '08:10', '08:15'].map((time) =>
    aReaction(`2025-05-01T${time}:00+02:00`, { walkId: 'walk' }),
  ),
});

test('a newcomer restores at the first-dog step, and a second time adds nothing', async ({
  owner,
}) => {
  await owner.arrive();
  await expect(owner.button('Restore from export')).toBeInViewport();
  await owner.pickExport(file);
  await expect(owner.text('Restored 1 dog, 1 walk and 3 logs.')).toBeVisible();
  await expect(owner.button('Biscuit, switch dog')).toBeVisible();
  await owner.pickExport(file);
  await expect(owner.text(/^Nothing new/)).toBeVisible();
});

test('a restored dog becomes the active one, also after a restart', async ({ owner, page }) => {
  await owner.onboard('Biscuit');
  await owner.restore(exportOf({ dogs: [aDog({ name: 'Fern' })] }));
  await expect(owner.button('Fern, switch dog')).toBeVisible();
  await page.reload();
  await expect(owner.button('Fern, switch dog')).toBeVisible();
});

test('each refusal names the file and the next step, and nothing changes', async ({
  owner,
  page,
}) => {
  const upload = (name, text) => ({ name, buffer: Buffer.from(text) });
  const offScale = aReaction('2025-05-02T08:00:00+02:00', { id: 'bad', score: 11 });
  await owner.arrive();
  for (const [picked, cause] of [
    [
      upload('other.json', '{"foo":1}'),
      'other.json is not an export from this app. Choose the exported zip.',
    ],
    [
      upload('reactions.csv', '\uFEFFid,dogId\r\n'),
      'reactions.csv is a spreadsheet. Choose the exported zip.',
    ],
    [
      upload('log-001.json', JSON.stringify(file).slice(0, -9)),
      'log-001.json is damaged or cut short. Try another copy.',
    ],
    [
      { ...file, reactions: [...file.reactions, offScale] },
      'In log.json, the “score” of reaction 4 (id bad) is missing or not allowed. Correct it, or try another copy.',
    ],
  ]) {
    await owner.pickExport(picked);
    await expect(owner.text(cause)).toHaveText(`Nothing was restored. ${cause}`);
  }
  await page.reload();
  await expect(owner.field('Name')).toBeVisible();
});

test('an export with a part missing says what it lacks, and the owner chooses', async ({
  owner,
  page,
}) => {
  const part = { ...file, part: 1, totals: { dogs: 1, walks: 3, reactions: 379, events: 0 } };
  await owner.arrive();
  await owner.pickExport(part);
  await expect(owner.text('It lacks 2 walks and 376 logs.')).toBeVisible();
  await expectAccessible(page);
  await owner.tap('Cancel');
  await page.reload();
  await expect(owner.field('Name')).toBeVisible();

  await owner.pickExport(part);
  await owner.tap('Restore the rest');
  await expect(
    owner.text('Restored 1 dog, 1 walk and 3 logs. Part of the export was missing.'),
  ).toBeVisible();
});

test('a Biscuit from onboarding is joined with the restored one', async ({ owner }) => {
  await owner.onboard('Biscuit');
  await owner.log({ score: 5 });
  await owner.pickExport({ ...file, events: [anEvent('2025-04-01')] });
  await expect(
    owner.text('One has 1 walk, 3 logs and 1 event. The other has 1 log.'),
  ).toBeVisible();
  await owner.tap('Join them');
  await expect(owner.text('Biscuit now has one log.')).toBeVisible();
  await owner.open('Settings');
  expect(JSON.parse((await downloadExport(owner)).files['log-001.json'])).toMatchObject({
    totals: { dogs: 1, walks: 1, reactions: 4, events: 1 },
    dogs: [{ id: 'dog' }],
  });
});

test('two Biscuits that were kept are told apart by their counts, and can be joined later', async ({
  owner,
}) => {
  await owner.onboard('Biscuit');
  await owner.pickExport(file);
  await owner.tap('Keep both');
  await owner.open('Settings');
  await owner.tap("Delete a dog's data");
  await expect(owner.button('Biscuit · nothing logged')).toBeVisible();
  await owner.tap('Biscuit · 1 walk and 3 logs');
  await expect(owner.text('(1 walk and 3 logs). It cannot be undone.')).toBeVisible();
  await owner.tap('Cancel', 'Join the two dogs called Biscuit', 'Join them');
  await expect(owner.button('Join the two dogs called Biscuit')).toBeHidden();
});

test('a note edited after the clock was corrected outlasts an export of the one before', async ({
  owner,
}) => {
  async function editNote(note) {
    await owner.open('History');
    await owner.tap(/Dog/, 'Edit');
    await owner.field('Note').fill(note);
    await owner.tap('Save');
    await expect(owner.field('Note')).toBeHidden();
    await owner.tap('Back');
  }
  await owner.arrive();
  await owner.restore(exportOf({ reactions: [aReaction('2025-05-01T08:00:00+02:00')] }));
  await owner.setTime('2026-05-02T08:00:00+02:00');
  await editNote('older');
  await owner.setTime('2025-05-02T08:00:00+02:00');
  await owner.open('Settings');
  const older = await downloadExport(owner);
  expect(older.files['reactions.csv']).toContain('older');
  await editNote('newer');
  await owner.restore(older);
  await owner.open('Settings');
  expect((await downloadExport(owner)).files['reactions.csv']).toContain('newer');
});
