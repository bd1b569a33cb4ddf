import { lanNetwork } from 'lan-network';
import { setTimeout as sleep } from 'node:timers/promises';
import { renderUnicodeCompact } from 'uqr';

const answers = (url: string) =>
  fetch(url).then(
    (response) => response.ok,
    () => false,
  );

/** Says where to open the app, once Metro answers. */
export async function printAddresses(port: number, stillWanted: () => boolean) {
  const url = `http://localhost:${port}`;
  while (!(await answers(`${url}/status`))) {
    if (!stillWanted()) return;
    await sleep(250);
  }

  const network = await lanNetwork({ noDhcp: true }).catch(() => undefined);
  const phoneUrl = `exp://${network?.address ?? '127.0.0.1'}:${port}`;
  console.log(renderUnicodeCompact(phoneUrl, { border: 2 }));
  console.log(`On a phone on this network, scan the code to open ${phoneUrl} in Expo Go.`);
  console.log(`In a browser, open ${url}`);
}
