import { appSignInUrl, buildAuthorizationPath } from '@music-discovery/contract';
import { hash } from 'node:crypto';
import { expect } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { test as baseTest } from '../../../test/fixtures.ts';
import { startAppleServer, startGoogleServer, visitProvider } from '../../../test/oidc-server.ts';
import { createTestClient } from '../../../test/test-client.ts';
import { startTlsServer } from '../../../test/tls-server.ts';
import { createGoogleIdentityProvider } from '../../adapters/google-identity-provider.ts';

const codeVerifier = 'v'.repeat(43);
const codeChallenge = hash('sha256', codeVerifier, 'base64url');
const account = { sub: 'subject-1', email: 'ada@gmail.com', email_verified: true };

function openAuthorization(fetch, provider, redirectUrl = appSignInUrl) {
  return fetch(buildAuthorizationPath(provider, { codeChallenge, redirectUrl }));
}

async function getCallbackRequest(fetch, provider, claims) {
  const response = await openAuthorization(fetch, provider);
  return visitProvider(response.headers.get('location'), claims);
}

function sendCallbackRequest(fetch, { method, path, parameters }) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return method === 'GET'
    ? fetch(`${path}?${parameters}`)
    : fetch(path, { method, headers, body: `${parameters}` });
}

function readCode(response) {
  return new URL(response.headers.get('location')).searchParams.get('code');
}

const test = baseTest.extend({
  servers: [
    async ({ dependencies }, use) => {
      const [apple, google] = [await startAppleServer(), await startGoogleServer()];
      dependencies.socialSignIn.providers = {
        apple: apple.identityProvider,
        google: google.identityProvider,
      };
      await use({ apple, google });
    },
    { auto: true },
  ],
  /** Runs the browser's part of a sign-in, and returns the code that reaches the app. */
  getCode: ({ fetch }, use) =>
    use(async (provider, claims) =>
      readCode(await sendCallbackRequest(fetch, await getCallbackRequest(fetch, provider, claims))),
    ),
  redeemCode: ({ anonymousClient }, use) =>
    use((code, overrides) =>
      anonymousClient.createSocialSession({ body: { code, codeVerifier, ...overrides } }),
    ),
  signIn: ({ getCode, redeemCode }, use) =>
    use(async (provider, claims) => redeemCode(await getCode(provider, claims))),
});

test('lists only the configured providers', async ({ anonymousClient, dependencies }) => {
  delete dependencies.socialSignIn.providers.apple;

  expect(await anonymousClient.listIdentityProviders()).toEqual({ providers: ['google'] });
});

test.for([
  ['google', 'GET'],
  ['apple', 'POST'],
])('signs up with %s through a %s callback', async ([provider, expectedMethod], { fetch, redeemCode }) => {
  const callbackRequest = await getCallbackRequest(fetch, provider, account);

  const { session } = await redeemCode(readCode(await sendCallbackRequest(fetch, callbackRequest)));

  expect(callbackRequest.method).toBe(expectedMethod);
  const client = createTestClient({ fetch, accessToken: session.accessToken });
  expect(await client.getCurrentUser()).toMatchObject({ email: 'ada@gmail.com', profile: null });
});

test.for([
  ['google', { email: 'Ada@Gmail.com', email_verified: true }],
  ['google', { email: 'ada@example.com', email_verified: true, hd: 'example.com' }],
  ['apple', { email: 'ada@example.com', email_verified: 'true' }],
])(
  'signs in to the existing account when %s asserts %j',
  async ([provider, claims], { database, signIn }) => {
    const user = await createUser(database, { email: claims.email.toLowerCase() });

    const { session } = await signIn(provider, { ...account, ...claims });

    expect(session.user.id).toBe(user.id);
  },
);

test.for([
  ['google', { email: 'ada@example.com', email_verified: true }],
  ['google', { email: 'ada@example.com', email_verified: false, hd: 'example.com' }],
  ['apple', { email: 'ada@example.com', email_verified: 'false' }],
])('requires an email code when %s asserts %j', async ([provider, claims], { database, signIn }) => {
  await createUser(database, { email: 'ada@example.com' });

  const result = await signIn(provider, { ...account, ...claims });

  expect(result).toEqual({ state: 'email_code_required', email: 'ada@example.com' });
});

test('attaches the identity once the email code is entered', async ({
  anonymousClient,
  database,
  getCode,
  mailer,
  redeemCode,
  signIn,
}) => {
  const { id, email } = await createUser(database);
  const code = await getCode('google', { ...account, email });
  await anonymousClient.requestEmailCode({ body: { email } });
  await redeemCode(code, { emailCode: mailer.getLatestCode(email) });

  const { session } = await signIn('google', { ...account, email });

  expect(session.user.id).toBe(id);
});

test("rejects another address's email code", async ({ anonymousClient, getCode, mailer, redeemCode }) => {
  const code = await getCode('google', { ...account, email: 'ada@example.com' });
  await anonymousClient.requestEmailCode({ body: { email: 'bob@example.com' } });

  await expect(
    redeemCode(code, { emailCode: mailer.getLatestCode('bob@example.com') }),
  ).rejects.toMatchObject({ code: 'invalid_code' });
});

test('keeps the account when the address of an identity changes', async ({ signIn }) => {
  const firstResult = await signIn('google', account);

  const secondResult = await signIn('google', { ...account, email: 'lovelace@gmail.com' });

  expect(secondResult.session.user.id).toBe(firstResult.session.user.id);
});

test("does not match one provider's subject with another's", async ({ signIn }) => {
  await signIn('google', account);

  const { session } = await signIn('apple', { ...account, email: 'bob@example.com' });

  expect(session.user.email).toBe('bob@example.com');
});

test('rejects a replayed code', async ({ getCode, redeemCode }) => {
  const code = await getCode('google', account);
  await redeemCode(code);

  await expect(redeemCode(code)).rejects.toMatchObject({ code: 'social_sign_in_failed' });
});

test('issues one session for concurrent uses of a code', async ({ getCode, redeemCode }) => {
  const code = await getCode('google', account);

  const results = await Promise.allSettled([redeemCode(code), redeemCode(code), redeemCode(code)]);

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('rejects a wrong verifier', async ({ getCode, redeemCode }) => {
  const code = await getCode('google', account);

  await expect(redeemCode(code, { codeVerifier: 'w'.repeat(43) })).rejects.toMatchObject({
    code: 'social_sign_in_failed',
  });
});

test('rejects a code after 15 minutes', async ({ clock, getCode, redeemCode }) => {
  const code = await getCode('google', account);
  clock.advanceTime({ minutes: 15 });

  await expect(redeemCode(code)).rejects.toMatchObject({ code: 'social_sign_in_failed' });
});

test('rejects a new identity without an email address', async ({ signIn }) => {
  await expect(signIn('apple', { sub: 'subject-1' })).rejects.toMatchObject({
    code: 'social_sign_in_failed',
  });
});

test('rejects a suspended account', async ({ database, signIn }) => {
  await createUser(database, { email: account.email, suspendedAt: initialTime });

  await expect(signIn('google', account)).rejects.toMatchObject({ code: 'account_suspended' });
});

test('returns 400 for a replayed callback', async ({ fetch }) => {
  const callbackRequest = await getCallbackRequest(fetch, 'google', account);
  await sendCallbackRequest(fetch, callbackRequest);

  expect((await sendCallbackRequest(fetch, callbackRequest)).status).toBe(400);
});

test("fails when the provider's code belongs to another sign-in", async ({ fetch }) => {
  const otherRequest = await getCallbackRequest(fetch, 'apple', account);
  const callbackRequest = await getCallbackRequest(fetch, 'apple', account);
  callbackRequest.parameters.set('code', otherRequest.parameters.get('code'));

  const response = await sendCallbackRequest(fetch, callbackRequest);

  expect(response.headers.get('location')).toBe(`${appSignInUrl}?error=failed`);
});

test.for(['https://music.test/sign-in', `${appSignInUrl}.other`, 'otherapp://sign-in'])(
  'does not redirect to %s',
  async (redirectUrl, { fetch }) => {
    const response = await openAuthorization(fetch, 'google', redirectUrl);

    expect([response.status, response.headers.get('location')]).toEqual([400, null]);
  },
);

test('returns to the app when the user cancels at the provider', async ({ fetch }) => {
  const response = await sendCallbackRequest(fetch, await getCallbackRequest(fetch, 'google', null));

  expect(response.headers.get('location')).toBe(`${appSignInUrl}?error=cancelled`);
});

test('returns to the app when the provider is down', async ({ dependencies, fetch }) => {
  const { server, url } = await startTlsServer();
  server.on('request', (request, response) => response.writeHead(503).end());
  dependencies.socialSignIn.providers.google = createGoogleIdentityProvider({
    GOOGLE_ISSUER_URL: url,
    GOOGLE_CLIENT_ID: 'client',
  });

  const response = await openAuthorization(fetch, 'google');

  expect(response.headers.get('location')).toBe(`${appSignInUrl}?error=failed`);
});

test('suggests the name that Apple posts outside the token', async ({ fetch, redeemCode }) => {
  const callbackRequest = await getCallbackRequest(fetch, 'apple', account);
  callbackRequest.parameters.set(
    'user',
    JSON.stringify({ name: { firstName: 'Ada', lastName: 'Løvelace' } }),
  );

  const { session } = await redeemCode(readCode(await sendCallbackRequest(fetch, callbackRequest)));

  expect(session.user.suggestedDisplayName).toBe('Ada Løvelace');
});

test("revokes Apple's refresh token when the account is deleted", async ({
  fetch,
  runJobs,
  servers,
  signIn,
}) => {
  const { session } = await signIn('apple', account);

  await createTestClient({ fetch, accessToken: session.accessToken }).deleteAccount();
  await runJobs();

  expect(servers.apple.revokedSubjects).toEqual([account.sub]);
});

test('signs up again with the identity of a deleted account', async ({ fetch, signIn }) => {
  const { session: deletedSession } = await signIn('google', account);
  await createTestClient({ fetch, accessToken: deletedSession.accessToken }).deleteAccount();

  const { session } = await signIn('google', account);

  expect(session.user.id).not.toBe(deletedSession.user.id);
});
