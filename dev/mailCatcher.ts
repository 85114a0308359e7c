import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { portOf } from './portOf';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in link, and the code in it. */
  link: string;
  code: string;
}

export interface MailCatcher {
  /** The server's SMTP_URL. */
  url: string;
  /** Oldest first. A mail is here by the time that the request which sent it is answered. */
  mails: CaughtMail[];
  /** Throws when the address has had no mail. */
  lastTo(email: string): CaughtMail;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps every mail and delivers none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = envelope.rcptTo.map(recipient => recipient.address).join(', ');
        const [link = '', code = ''] = text.match(/https?:\S+[#&]code=(\w+)/) ?? [];
        mails.push({ to, subject, text, html: html || '', link, code });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${portOf(smtp.server)}`,
    mails,
    lastTo(email) {
      const mail = mails.findLast(({ to }) => to === email);
      if (!mail) {
        throw new Error(`No mail has been sent to ${email}.`);
      }
      return mail;
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
