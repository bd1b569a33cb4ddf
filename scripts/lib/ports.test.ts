import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { choosePort } from './ports.mjs';

async function takenPort() {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('when the usual port is taken, a later one is used', async () => {
  const port = await takenPort();
  expect(await choosePort('APP_PORT', undefined, port)).toBeGreaterThan(port);
});

test('a port that was asked for is never swapped for another', async () => {
  const port = await takenPort();
  await expect(choosePort('APP_PORT', String(port), 8081)).rejects.toThrow(`Port ${port} is taken`);
  await expect(choosePort('APP_PORT', 'eighty', 8081)).rejects.toThrow('APP_PORT must be a port');
});
