import type { Mail, Mailer } from '../src/features/auth/mailer.ts';

export class InMemoryMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  async sendMail(mail: Mail) {
    this.sentMails.push(mail);
  }

  getLatestCode(email: string) {
    return this.sentMails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0];
  }
}
