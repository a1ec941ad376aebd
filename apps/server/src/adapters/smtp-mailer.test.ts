import { expect, test } from 'vitest';
import { startSmtpServer } from '../../test/smtp-server.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const mail = { to: 'mika@example.com', subject: '123456 is your code', text: 'Enter 123456' };

test('delivers a mail over SMTP', async ({ onTestFinished }) => {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.close);

  await createSmtpMailer(smtpServer.url, 'hello@music.test').sendMail(mail);

  expect(smtpServer.receivedMails).toEqual([
    { to: 'mika@example.com', source: expect.stringContaining('Subject: 123456 is your code') },
  ]);
});

test('rejects when the SMTP server is down', async () => {
  const smtpServer = await startSmtpServer();
  await smtpServer.close();

  await expect(createSmtpMailer(smtpServer.url, 'hello@music.test').sendMail(mail)).rejects.toThrow(
    'ECONNREFUSED',
  );
});
