import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { discardTransferFiles } from '../export/transfer-files';
import { offerPages } from './offer-pages';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Like the real module, it writes a file with a random name into the cache's `Print` folder.
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }) {
    const files = jest.requireMock('expo-file-system');
    const folder = new files.Directory(files.Paths.cache, 'Print');
    folder.create({ idempotent: true });
    const file = new files.File(folder, `${Math.random()}.pdf`);
    file.write(html);
    return { uri: file.uri };
  },
}));

test('the latest summary is offered as a named PDF, and no copy outlasts the session', async () => {
  await offerPages('first', 'dog-summary');
  await offerPages('second', 'dog-summary');

  const pdf = new File(Paths.cache, 'Print', 'dog-summary.pdf');
  expect(shareAsync).toHaveBeenLastCalledWith(
    pdf.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(new TextDecoder().decode(await pdf.bytes())).toBe('second');
  expect(pdf.parentDirectory.list()).toHaveLength(1);

  discardTransferFiles();
  expect(pdf.exists).toBe(false);
});
