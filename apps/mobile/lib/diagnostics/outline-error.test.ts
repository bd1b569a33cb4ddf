import { outlineError } from './outline-error';

const SECRET = 'Bit the postman at 52.5151, 13.3512';

test.each([
  [
    'Hermes on Android',
    '    at save (address at index.android.bundle:1:9042)',
    'save (index.android.bundle:1:9042)',
  ],
  [
    'Hermes on iOS',
    '    at save (address at /var/App.app/main.jsbundle:1:9042)',
    'save (main.jsbundle:1:9042)',
  ],
  ['Chrome', '    at async http://localhost:3000/js/index-9f.js:12:34', '? (index-9f.js:12:34)'],
  ['Safari', 'save@http://localhost:3000/js/index-9f.js:12:34', 'save (index-9f.js:12:34)'],
])('keeps the kind, the code and the place of an error from %s', (_, frame, place) => {
  const message = `database or disk is full: ${SECRET}`;
  const stack = `Error: ${message}\n${frame}`;
  const error = Object.assign(new Error(message), { stack, code: 'ERR_INTERNAL_SQLITE_ERROR' });
  expect(outlineError(error)).toBe(
    `Error: ERR_INTERNAL_SQLITE_ERROR: database or disk is full\n${place}`,
  );
});

test.each([
  ['a message', new Error(SECRET)],
  ['a message that looks like a stack', new Error(`Failed\n    at postman (postman.js:52:13)`)],
  ['a name and a code', Object.assign(new Error(), { name: SECRET, code: SECRET })],
  ['a cause', new Error('Failed', { cause: new Error(SECRET) })],
  ['a thrown string', SECRET],
  ['a thrown record', { note: SECRET, lat: 52.5151 }],
])('keeps no note or position from %s', (_, error) => {
  expect(outlineError(error)).not.toMatch(/postman|52\.5|13\.3/);
});
