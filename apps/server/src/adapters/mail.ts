import { APP_NAME } from '@coaching/core/service/name';
import { createTransport } from 'nodemailer';
import type { Queue } from './jobs';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends at once and throws when it cannot, so call it from a job. */
export type Mailer = (mail: Mail) => Promise<void>;

/** A queue whose jobs send mail. Its doubling waits outlast a mail server that is down for a day. */
export function mailQueue<Payload>(name: string): Queue<Payload> {
  return { name, batchSize: 10, expireInSeconds: 120, retryLimit: 17 };
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({
      from: { name: APP_NAME, address: from },
      to: { name: '', address: to },
      subject,
      text,
    });
  };
}

const MAILBOX_SIZE = 200;

/** Keeps the newest mail in `mailbox` and sends nothing. */
export function mailboxMailer(mailbox: Mail[]): Mailer {
  return async (mail) => {
    mailbox.unshift(mail);
    mailbox.splice(MAILBOX_SIZE);
  };
}
