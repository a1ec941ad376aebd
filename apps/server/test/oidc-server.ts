import { jwtVerify } from 'jose';
import Provider, { interactionPolicy } from 'oidc-provider';
import { createAppleIdentityProvider } from '../src/adapters/apple-identity-provider.ts';
import { createGoogleIdentityProvider } from '../src/adapters/google-identity-provider.ts';
import { ecKeyPair, rsaKeyPair } from './key-pairs.ts';
import { startTlsServer } from './tls-server.ts';

const clientId = 'music.test.client';
const clientSecret = 'client-secret';

/** oidc-provider's storage interface. Its built-in in-memory version prints a warning for each server. */
function createStorageAdapter() {
  const records = new Map();
  return {
    upsert: (id, record) => records.set(id, record),
    find: (id) => records.get(id),
    findByUid: (uid) => records.values().find((record) => record.uid === uid),
    consume: (id) => records.set(id, { ...records.get(id), consumed: true }),
    destroy: (id) => records.delete(id),
    revokeByGrantId: (grantId) =>
      records.forEach((record, id) => record.grantId === grantId && records.delete(id)),
  };
}

/** A certified OpenID Connect server. Its sign-in page signs in the account that the browser's request names. */
async function startOidcServer(providerName, customizeProvider) {
  const { server, url } = await startTlsServer();
  const accounts = new Map();
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }), 0);
  const provider = new Provider(url, {
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [`https://music.test/auth/${providerName}/callback`],
      },
    ],
    adapter: createStorageAdapter,
    jwks: { keys: [rsaKeyPair.privateKey.export({ format: 'jwk' })] },
    claims: { email: ['email', 'email_verified', 'hd'], profile: ['name'] },
    conformIdTokenClaims: false,
    features: {
      devInteractions: { enabled: false },
      revocation: { enabled: true, allowedPolicy: () => true },
    },
    interactions: { policy },
    pkce: { required: () => providerName === 'google' },
    issueRefreshToken: () => providerName === 'apple',
    findAccount: (context, sub) => ({ accountId: sub, claims: () => accounts.get(sub) }),
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, RefreshToken: 600, Session: 600 },
  });
  customizeProvider?.(provider);

  async function buildInteractionResult(account) {
    if (!account) return { error: 'access_denied' };
    accounts.set(account.sub, account);
    const grant = new provider.Grant({ accountId: account.sub, clientId });
    grant.addOIDCScope('openid email profile');
    return {
      select_account: {},
      login: { accountId: account.sub },
      consent: { grantId: await grant.save() },
    };
  }

  const handleRequest = provider.callback();
  server.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return handleRequest(request, response);
    const result = await buildInteractionResult(JSON.parse(request.headers['x-account']));
    await provider.interactionFinished(request, response, result);
  });
  return url;
}

export async function startGoogleServer() {
  const identityProvider = createGoogleIdentityProvider({
    GOOGLE_ISSUER_URL: await startOidcServer('google'),
    GOOGLE_CLIENT_ID: clientId,
    GOOGLE_CLIENT_SECRET: clientSecret,
  });
  return { identityProvider };
}

/** Like Apple, it takes a signed JWT as the client secret and does not advertise PKCE. */
export async function startAppleServer() {
  const revokedSubjects = [];
  const issuerUrl = await startOidcServer('apple', (provider) => {
    provider.Client.prototype.compareClientSecret = async (secret) => {
      const expectedClaims = {
        issuer: 'TEAM',
        subject: clientId,
        audience: provider.issuer,
        requiredClaims: ['exp', 'iat'],
      };
      const { protectedHeader } = await jwtVerify(secret, ecKeyPair.publicKey, expectedClaims);
      return protectedHeader.kid === 'KEY';
    };
    provider.use(async (context, next) => {
      await next();
      if (context.oidc?.route === 'discovery') delete context.body.code_challenge_methods_supported;
    });
    provider.on('refresh_token.destroyed', (token) => revokedSubjects.push(token.accountId));
  });
  const identityProvider = createAppleIdentityProvider({
    APPLE_ISSUER_URL: issuerUrl,
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: ecKeyPair.privateKey,
  });
  return { identityProvider, revokedSubjects };
}

/**
 * Acts as a browser in which the user signs in as `account`, or cancels if it is null.
 * Returns the request that the provider then tells the browser to make to the callback.
 */
export async function visitProvider(authorizationUrl, account) {
  const cookies = new Map();
  let url = new URL(authorizationUrl);
  while (url.hostname === '127.0.0.1') {
    const headers = { cookie: [...cookies.values()].join('; '), 'x-account': JSON.stringify(account) };
    const response = await fetch(url, { headers, redirect: 'manual' });
    const html = await response.text();
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    if (!response.headers.has('location')) return parseForm(html);
    url = new URL(response.headers.get('location'), url);
  }
  return { method: 'GET', path: url.pathname, parameters: url.searchParams };
}

function parseForm(html) {
  const fields = [...html.matchAll(/name="(.+?)" value="(.*?)"/g)].map(([, name, value]) => [name, value]);
  const [, action] = html.match(/action="(.+?)"/);
  return { method: 'POST', path: new URL(action).pathname, parameters: new URLSearchParams(fields) };
}
