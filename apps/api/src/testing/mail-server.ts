import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps the latest message for each recipient. */
export async function startMailServer() {
  const inbox = new Map<string, string>();
  const state = { refusing: false, recipientReply: null as [code: number, text: string] | null };
  const codeIn = (message = '') => message.match(/code is (\d{6})/)?.[1] ?? 'none';

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const [responseCode, reply] = state.recipientReply ?? [];
      done(reply ? Object.assign(new Error(`${reply}: <${address}>`), { responseCode }) : null);
    },
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) inbox.set(address, message);
      done(state.refusing ? new Error(`Looks like spam: ${codeIn(message)}`) : null);
    },
  });
  // A service that stops drops its connections.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    state,
    codeFor: (email: string) => codeIn(inbox.get(email)),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
