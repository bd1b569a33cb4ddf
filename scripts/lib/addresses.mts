import { networkInterfaces } from 'node:os';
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

  const lan = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  // Expo's own setting, for a computer that is on several networks.
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lan?.address ?? 'localhost';
  const phoneUrl = `exp://${host}:${port}`;
  console.log(renderUnicodeCompact(phoneUrl, { border: 2 }));
  console.log(`On a phone on this network, scan the code to open ${phoneUrl} in Expo Go.`);
  console.log(`In a browser, open ${url}`);
}
