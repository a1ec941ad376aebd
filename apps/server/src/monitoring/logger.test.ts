import { describe, expect } from 'vitest';
import { createUser } from '../../test/factories.ts';
import { test as baseTest } from '../../test/fixtures.ts';
import { createApp } from '../app.ts';
import { createLogger } from './logger.ts';

const email = 'mika@example.com';

const test = baseTest.extend({
  logLines: ({}, use) => use([]),
  logger: ({ logLines }, use) => use(createLogger('info', { write: (line) => logLines.push(line) })),
  app: async ({ dependencies, logger }, use) => {
    const app = await createApp({ ...dependencies, logger });
    await use(app);
    await app.close();
  },
});

describe('a request', () => {
  test('is logged with its id and route, and no URL or header', async ({ fetch, logLines }) => {
    await fetch('/v1/users/private-id?signature=private', { headers: { authorization: 'Bearer private' } });

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { reqId: expect.any(String), method: 'GET', route: '/v1/users/:userId', status: 401 },
    ]);
    expect(logLines.join()).not.toContain('private');
  });

  test('that fails returns the id of its log lines', async ({ fetch, logLines }) => {
    const response = await fetch('/v1/me');

    expect(response.headers.get('x-request-id')).toBe(JSON.parse(logLines[0]).reqId);
  });

  test('logs an SMTP reply without the address and the code', async ({
    anonymousClient,
    logLines,
    mailer,
  }) => {
    mailer.sendMail = async ({ to, subject }) => {
      const response = `550 <${to}> refused "${subject}"`;
      throw Object.assign(new Error(`Message failed: ${response}`), { response, rejected: [to] });
    };

    await expect(anonymousClient.requestEmailCode({ body: { email } })).rejects.toThrow();

    expect(JSON.parse(logLines[0]).err.cause.message).toContain('550 <[address]> refused "[code] is your');
    expect(logLines.join()).not.toContain(email);
  });
});

test('logs a database error without its row', async ({ database, logger, logLines }) => {
  await createUser(database, { email });
  const error = await createUser(database, { email }).catch((reason) => reason);

  logger.error({ err: error }, 'Insert failed');

  expect(error.detail).toContain(email);
  expect(JSON.parse(logLines[0]).err.code).toBe('23505');
  expect(logLines[0]).not.toContain(email);
});

test.for([
  ['an email address', 'No mailbox for private@example.com'],
  ['a signed URL', 'Cannot send /media/uploads/1?expires=1&signature=private'],
  ['a connection URL', 'Cannot reach smtp://user:private@mail.test'],
  ['a token', `Unknown device private${'0'.repeat(40)}`],
])('redacts %s in an error, a reason and a message', ([, text], { logger, logLines }) => {
  logger.error({ err: new Error('Failed', { cause: new Error(text) }), reason: text }, text);

  expect(logLines).toEqual([expect.not.stringMatching(/[ =:]private/)]);
});
