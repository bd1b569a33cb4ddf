import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { jsonLines, workplace } from './testing/run-command';

const NOW = '2027-02-10T18:00:00-05:00';
const CREATED = '2027-01-01T00:00:00Z';

const dog = (id) => ({
  id,
  name: id,
  sex: 'unknown',
  knownTriggers: [],
  createdAt: CREATED,
  updatedAt: CREATED,
});

const reaction = (id, time, triggerCategory, score, recoveryMinutes) => {
  const occurredAt = `2027-${time}:00-05:00`;
  const rest = { dogId: 'fern', distanceBand: 'unknown', behaviours: [], updatedAt: occurredAt };
  return { id, occurredAt, triggerCategory, score, recoveryMinutes, ...rest };
};

const exportOf = (dogs, reactions) =>
  JSON.stringify({ format: 'reactive-dog-tracker', version: 1, dogs, walks: [], reactions });

function insightsOn(files, ...args) {
  const { folder, run } = workplace();
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  return run('insights', ...args, ...Object.keys(files));
}

test('prints one line for each dog, unrounded, without what is dated in the future', () => {
  const file = exportOf(
    [dog('fern'), dog('moss')],
    [
      reaction('a', '02-07T23:30', 'vehicle', 2, 4),
      reaction('b', '02-08T07:00', 'person', 9, 6),
      reaction('c', '02-09T07:15', 'vehicle', 6, 70),
      reaction('ahead', '12-01T09:00', 'noise', 10, 240),
    ],
  );
  const [fern, moss] = jsonLines(insightsOn({ 'log.json': file }, '--now', NOW).stdout);
  expect(fern).toEqual({
    dogId: 'fern',
    enoughData: true,
    week: { walks: 0, reactions: 3, averageScore: 17 / 3 },
    commonestTrigger: 'vehicle',
    mostChallenging: 'vehicle',
    trend: [...Array(10).fill(null), 2, 7.5],
    byHour: Object.assign(Array(24).fill(0), { 7: 2, 23: 1 }),
    change: null,
    changeIsClear: false,
    longView: null,
    longViewIsClear: false,
    categories: ['person', 'vehicle'].map((category) =>
      expect.objectContaining({ category, change: null }),
    ),
    events: [],
    practice: null,
    medianRecovery: 6,
    tips: ['rest', 'aboveMedian'],
    patterns: [],
  });
  expect(moss).toMatchObject({ dogId: 'moss', enoughData: false, medianRecovery: null, tips: [] });
});

test('merges files by id, and keeps the newer version in whichever file it is', () => {
  const [a, b] = [reaction('a', '02-08T07:00', 'dog', 9), reaction('b', '02-08T08:00', 'dog', 9)];
  const edited = (record) => ({ ...record, score: 2, updatedAt: NOW });
  const files = {
    'one.json': exportOf([dog('fern')], [edited(a), b]),
    'two.json': `\uFEFF${exportOf([dog('fern')], [a, edited(b)])}`,
  };
  expect(jsonLines(insightsOn(files, '--now', '2027-02-10T18:00-05:00').stdout)).toMatchObject([
    { week: { reactions: 2, averageScore: 2 } },
  ]);
});

test.each([
  ['no file', {}, [], /at least one export file/],
  ['a missing file', {}, ['gone.json'], /gone\.json/],
  ['a file that is not JSON', { 'notes.json': 'walkies' }, [], /notes\.json.*JSON/],
  ['JSON that is not an export', { 'other.json': '{"foo":1}' }, [], /other\.json.*export/],
  [
    'a score off the scale',
    { 'log.json': exportOf([dog('fern')], [reaction('a', '02-08T07:00', 'dog', 11)]) },
    [],
    /log\.json.*score/,
  ],
  [
    'a reaction without its dog',
    { 'log.json': exportOf([], [reaction('a', '02-08T07:00', 'dog', 5)]) },
    [],
    /fern/,
  ],
  [
    'a time with no offset',
    { 'log.json': exportOf([], []) },
    ['--now', '2027-02-10'],
    /--now.*offset/,
  ],
])('refuses %s in one line that names the cause', (_, files, args, message) => {
  const { status, stdout, stderr } = insightsOn(files, ...args);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(message)]);
});
