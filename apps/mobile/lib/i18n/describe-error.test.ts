import { Failure } from '../errors';
import { describeError } from './describe-error';

const FULL = /^This phone’s storage is full\. Free up/;
const DAMAGED = /file is damaged\. Repair the log/;
const OURS = /^The app hit a fault of its own\. Try again/;

test.each([
  [new Error('Error code 13: database or disk is full'), FULL],
  // Android puts the code in as a character.
  [
    new Error('Call has been rejected.\n→ Caused by: Error code \r: database or disk is full'),
    FULL,
  ],
  [new Error('java.io.IOException: write failed: ENOSPC (No space left on device)'), FULL],
  [new Error('You can’t save the file “a.zip” because the volume “Data” is out of space.'), FULL],
  [Object.assign(new Error('The operation failed'), { name: 'QuotaExceededError' }), FULL],
  [new Error('Error code 10: disk I/O error'), /storage did not respond.*Free up/],
  [new Error('Error: unable to open database file'), /storage did not respond/],
  [new Error('Error code 11: database disk image is malformed'), DAMAGED],
  [new Error('Error code 26: file is not a database'), DAMAGED],
  [new SyntaxError("Unexpected token 'i'"), OURS],
  [{ nodeName: 'CANVAS' }, OURS],
  [undefined, OURS],
  [new Failure('rateLimited', { count: 3 }), /Wait 3 minutes/],
])('%p is put in the app’s own words', (error, words) => {
  expect(describeError(error)).toMatch(words);
  expect(describeError(error)).not.toMatch(/error|database|token|object/i);
});
