import { expect, test } from '../support/fixtures';
import { aDog, aReaction, aWalk, exportOf } from '../support/records';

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
  await expect(owner.text('Restored 1 dog, 1 walk and 3 reactions.')).toBeVisible();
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

test('a foreign file or an invalid record is named, and nothing changes', async ({
  owner,
  page,
}) => {
  await owner.arrive();
  await owner.pickExport({ name: 'other.json', buffer: Buffer.from('{"foo":1}') });
  await expect(owner.text('other.json is not an export from this app.')).toBeVisible();
  const offScale = aReaction('2025-05-02T08:00:00+02:00', { id: 'bad', score: 11 });
  await owner.pickExport({ ...file, reactions: [...file.reactions, offScale] });
  await expect(owner.text(/log\.json, reaction 4 \(id bad\) is not valid \(score/)).toBeVisible();
  await page.reload();
  await expect(owner.field('Name')).toBeVisible();
});
