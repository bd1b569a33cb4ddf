import { once } from 'node:events';

import { CODE_MINUTES, SECOND } from '@rdt/core';
import { createTransport } from 'nodemailer';

import { MailError, UndeliverableError } from '../errors';

/** For a whole request. Short enough for a 503 to reach the app, which gives up after 10 seconds. */
export const MAIL_DEADLINE = 8 * SECOND;

export interface Mailer {
  sendCode(email: string, code: string, deadline: AbortSignal): Promise<void>;
  close(): void;
}

export const terminalMailer: Mailer = {
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  close() {},
};

/** A lasting refusal of the recipient. Status 5.7 is about the sender's rights instead. */
function isAboutRecipient(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^(501|55[013])(?![ -]5\.7\.)/.test(response);
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    // These only free a connection that nobody waits for any more.
    connectionTimeout: MAIL_DEADLINE,
    greetingTimeout: MAIL_DEADLINE,
    socketTimeout: MAIL_DEADLINE,
  });

  return {
    async sendCode(email, code, deadline) {
      try {
        deadline.throwIfAborted();
        await Promise.race([
          once(deadline, 'abort').then(() => deadline.throwIfAborted()),
          transport.sendMail({
            from,
            to: { name: '', address: email },
            subject: 'Your Reactive Dog Tracker sign-in code',
            text: [
              `Your sign-in code is ${code}.`,
              `It works once, within ${CODE_MINUTES} minutes.`,
              'If you did not ask for it, you can ignore this message.',
            ].join('\n\n'),
          }),
        ]);
      } catch (error) {
        // This gets logged, and a server's refusal can quote the message.
        const reason = String(error)
          .replaceAll(code, '[code]')
          .replace(/\S+@\S+/g, '[address]');
        throw isAboutRecipient(error) ? new UndeliverableError(reason) : new MailError(reason);
      }
    },
    close: () => transport.close(),
  };
}
