import { SECOND } from '@rdt/core';
import { createTransport } from 'nodemailer';

import { MailError } from '../errors';
import { CODE_MINUTES } from './accounts';

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  close(): void;
}

export const terminalMailer: Mailer = {
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  close() {},
};

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    // Short enough for a 503 to reach the app, which gives up after 10 seconds.
    dnsTimeout: 4 * SECOND,
    connectionTimeout: 4 * SECOND,
    greetingTimeout: 4 * SECOND,
    socketTimeout: 8 * SECOND,
  });

  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: email },
          subject: 'Your Reactive Dog Tracker sign-in code',
          text: [
            `Your sign-in code is ${code}.`,
            `It works once, within ${CODE_MINUTES} minutes.`,
            'If you did not ask for it, you can ignore this message.',
          ].join('\n\n'),
        });
      } catch (error) {
        // This gets logged, and a server's refusal can quote the message.
        const reason = String(error).replaceAll(code, '[code]').replaceAll(email, '[address]');
        throw new MailError(reason);
      }
    },
    close: () => transport.close(),
  };
}
