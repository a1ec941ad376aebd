import { androidChannelId } from '@music-discovery/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock.ts';
import type { PushResult, PushSender } from '../features/push/push-sender.ts';
import type { FcmConfig } from '../service-configs.ts';

interface AccessToken {
  value: string;
  refreshAt: Date;
}

const requestTimeoutMs = 10_000;
const refreshMarginSeconds = 300;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** The OAuth 2.0 JWT bearer grant of a Google service account. */
async function requestAccessToken(config: FcmConfig, now: Date): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.FCM_CLIENT_EMAIL)
    .setAudience(config.FCM_TOKEN_URL)
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, 3600))
    .sign(config.FCM_PRIVATE_KEY);
  const response = await fetch(config.FCM_TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(requestTimeoutMs),
  });
  if (!response.ok) throw new Error(`FCM_TOKEN_URL returned ${response.status}: ${await response.text()}`);

  const token = tokenResponseSchema.parse(await response.json());
  return { value: token.access_token, refreshAt: addSeconds(now, token.expires_in - refreshMarginSeconds) };
}

async function readPushResult(response: Response): Promise<PushResult> {
  const responseBody: unknown = await response.json().catch(() => null);
  if (response.ok) return { outcome: 'delivered' };

  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  // The status alone is not enough: a wrong project id is also a 404.
  if (error?.details.some((detail) => detail.errorCode === 'UNREGISTERED')) {
    return { outcome: 'unregistered' };
  }

  const reason = `FCM returned ${response.status} ${error?.status ?? response.statusText}`;
  if (response.status !== 429 && response.status < 500) return { outcome: 'rejected', reason };
  const retryAfterSeconds = Number(response.headers.get('retry-after')) || undefined;
  return { outcome: 'retryable', reason, retryAfterSeconds };
}

export function createFcmPushSender(config: FcmConfig, clock: Clock): PushSender {
  let accessToken: AccessToken | undefined;
  let pendingRequest: Promise<AccessToken> | undefined;

  async function getAccessToken(): Promise<string> {
    if (!accessToken || accessToken.refreshAt <= clock.getNow()) {
      // Concurrent sends share one token request.
      pendingRequest ??= requestAccessToken(config, clock.getNow()).finally(() => {
        pendingRequest = undefined;
      });
      accessToken = await pendingRequest;
    }
    return accessToken.value;
  }

  return {
    async sendPush(deviceToken, { title, body, payload }) {
      // expo-notifications builds the notification from these keys of a data-only message.
      const data = { title, message: body, channelId: androidChannelId, body: JSON.stringify(payload) };
      const response = await fetch(`${config.FCM_URL}/v1/projects/${config.FCM_PROJECT_ID}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${await getAccessToken()}`, 'content-type': 'application/json' },
        // Android delays a data-only message of normal priority while the device is idle.
        body: JSON.stringify({ message: { token: deviceToken, data, android: { priority: 'HIGH' } } }),
        signal: AbortSignal.timeout(requestTimeoutMs),
      });
      return readPushResult(response);
    },
  };
}
