import { describeRepair } from './describe-repair';

const WHOLE = {
  dogs: { read: 2, of: 2 },
  walks: { read: 40, of: 40 },
  reactions: { read: 400, of: 400 },
  events: { read: 0, of: 0 },
};
const UNREAD = { read: 0, of: null };

const described = (records, losses = {}) =>
  describeRepair({
    records: { ...WHOLE, ...records },
    lostRoutes: false,
    lostDrafts: false,
    lostSettings: false,
    ...losses,
  });

test('a kind that the owner never had is not listed', () => {
  const { title, shares, losses } = described({});
  expect([title, losses]).toEqual(['Nothing was lost', '']);
  expect(shares.map((share) => share.title)).toEqual(['Dogs', 'Walks', 'Logs']);
});

test.each(['lostRoutes', 'lostDrafts', 'lostSettings'])('%s is a loss, and is named', (loss) => {
  const { title, losses } = described({}, { [loss]: true });
  expect(title).toBe('Part of the log was lost');
  expect(losses).toMatch(new RegExp(loss.slice('lost'.length), 'i'));
});

test('a total that could not be read is not made up', () => {
  const { shares } = described({ walks: UNREAD, reactions: { read: 250, of: null } });
  expect(shares.map(({ value }) => value)).toEqual(['2 of 2', 'None', '250, the rest lost']);
});

test('with nothing read, there is no talk of dogs that keep their logs', () => {
  const nothing = described({ dogs: UNREAD, walks: UNREAD, reactions: UNREAD });
  expect(nothing).toMatchObject({ title: 'Nothing could be read', anyRead: false, losses: '' });
});
