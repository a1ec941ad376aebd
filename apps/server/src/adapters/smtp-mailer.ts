import { createTransport } from 'nodemailer';
import type { Mailer } from '../features/auth/mailer.ts';

/** Shorter than the app's request timeout, so that the app gets the error response. */
const smtpTimeoutMs = 6000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: smtpTimeoutMs,
    greetingTimeout: smtpTimeoutMs,
    socketTimeout: smtpTimeoutMs,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from: senderAddress, ...mail });
    },
  };
}
