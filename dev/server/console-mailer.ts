import type { Mailer } from '@music-discovery/server/src/features/auth/mailer.ts';

export const consoleMailer: Mailer = {
  sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
    return Promise.resolve();
  },
};
