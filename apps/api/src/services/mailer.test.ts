import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { MailError } from '../errors';
import { smtpMailer } from './mailer';

test('the deadline ends every send, also those that wait their turn in a hanging pool', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const url = `smtp://127.0.0.1:${silent.address().port}?pool=true&maxConnections=1`;
  const mailer = smtpMailer(url, 'codes@example.org');
  onTestFinished(() => void (mailer.close(), silent.close()));

  const deadline = new AbortController();
  const send = () => mailer.sendCode('owner@example.com', '123456', deadline.signal);
  const waiting = [send(), send(), send()];
  await once(silent, 'connection');
  deadline.abort(new Error('Out of time'));

  for (const { reason } of await Promise.allSettled([...waiting, send()])) {
    expect(reason).toEqual(new MailError('Error: Out of time'));
  }
});
