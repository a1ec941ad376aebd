import { expect, vi } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { test as baseTest } from '../../../test/fixtures.ts';

const email = 'mika@example.com';

const test = baseTest.extend({
  requestCode: ({ anonymousClient, mailer }, use) =>
    use(async () => {
      await anonymousClient.requestEmailCode({ body: { email } });
      return mailer.getLatestCode(email);
    }),
  submitCode: ({ anonymousClient }, use) =>
    use((code) => anonymousClient.createSession({ body: { email, code } })),
});

async function submitIncorrectCodes(submitCode, code, attemptCount) {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  await Promise.allSettled(Array.from({ length: attemptCount }, () => submitCode(incorrectCode)));
}

test('creates an account without a profile for a new address', async ({ requestCode, submitCode }) => {
  const session = await submitCode(await requestCode());

  expect(session.user).toMatchObject({ email, profile: null, isCurator: false });
});

test('signs in to the existing account regardless of the case and whitespace of the address', async ({
  anonymousClient,
  database,
  requestCode,
}) => {
  const user = await createUser(database, { email });

  const session = await anonymousClient.createSession({
    body: { email: ' Mika@Example.COM ', code: await requestCode() },
  });

  expect(session.user.id).toBe(user.id);
});

test('accepts a code pasted with spaces', async ({ requestCode, submitCode }) => {
  const code = await requestCode();

  await expect(submitCode(` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`)).resolves.toHaveProperty(
    'accessToken',
  );
});

test('accepts a code once under concurrent use', async ({ requestCode, submitCode }) => {
  const code = await requestCode();

  const results = await Promise.allSettled([submitCode(code), submitCode(code), submitCode(code)]);

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('rejects a code after 10 minutes', async ({ clock, requestCode, submitCode }) => {
  const code = await requestCode();
  clock.advanceTime({ minutes: 10 });

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('rejects a code once a newer one is issued', async ({ requestCode, submitCode }) => {
  const oldCode = await requestCode();
  await requestCode();

  await expect(submitCode(oldCode)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('accepts the correct code after 4 incorrect attempts', async ({ requestCode, submitCode }) => {
  const code = await requestCode();
  await submitIncorrectCodes(submitCode, code, 4);

  await expect(submitCode(code)).resolves.toHaveProperty('accessToken');
});

test('rejects the correct code after 5 incorrect attempts', async ({ requestCode, submitCode }) => {
  const code = await requestCode();
  await submitIncorrectCodes(submitCode, code, 5);

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('does not store the code as plain text', async ({ database, requestCode }) => {
  const code = await requestCode();

  const row = await database.selectFrom('emailCodes').selectAll().executeTakeFirstOrThrow();
  expect(JSON.stringify(row)).not.toContain(code);
});

test('returns 429 with Retry-After for the sixth code in an hour', async ({ requestCode }) => {
  for (let requestCount = 0; requestCount < 5; requestCount++) await requestCode();

  await expect(requestCode()).rejects.toMatchObject({ status: 429, retryAfterSeconds: expect.any(Number) });
});

test('returns 503 when the mailer fails', async ({ mailer, requestCode }) => {
  vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));

  await expect(requestCode()).rejects.toMatchObject({ status: 503 });
});

test('rejects a session for a suspended account', async ({ clock, database, requestCode, submitCode }) => {
  await createUser(database, { email, suspendedAt: clock.getNow() });

  await expect(submitCode(await requestCode())).rejects.toMatchObject({ code: 'account_suspended' });
});
