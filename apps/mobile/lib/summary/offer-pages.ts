import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from '../export/transfer-files';

/** In points. iOS takes the margins from here, and Android from the page's own style. */
const MARGIN = 40;

/** Makes a PDF on the phone, and offers it to the share sheet under that name. */
export async function offerPages(html: string, name: string): Promise<void> {
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  const printed = new File((await printToFileAsync({ html, margins })).uri);
  const named = new File(printed.parentDirectory, `${name}.pdf`);
  await printed.move(named, { overwrite: true });
  await shareFile(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
