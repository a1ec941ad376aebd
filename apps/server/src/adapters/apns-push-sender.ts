import apn, { type ResponseFailure } from '@parse/node-apn';
import type { PushResult, PushSender } from '../features/push/push-sender.ts';
import type { ApnsConfig } from '../service-configs.ts';

function convertToPushResult({ status, response, error }: ResponseFailure): PushResult {
  // 400 BadDeviceToken does not delete the token: it may only belong to the other APNs environment.
  if (status === 410) return { outcome: 'unregistered' };
  // A timeout, a lost connection, or an expired provider token that the client has since replaced.
  if (!response || status === undefined) return { outcome: 'retryable', reason: String(error) };

  const reason = `APNs returned ${status} ${response.reason}`;
  return { outcome: status === 429 || status >= 500 ? 'retryable' : 'rejected', reason };
}

export function createApnsPushSender(config: ApnsConfig): PushSender {
  const { hostname, port } = new URL(config.APNS_URL);
  const provider = new apn.Provider({
    address: hostname,
    port: Number(port || 443),
    token: {
      key: config.APNS_PRIVATE_KEY.export({ type: 'pkcs8', format: 'pem' }),
      keyId: config.APNS_KEY_ID,
      teamId: config.APNS_TEAM_ID,
    },
    // The client would retry immediately. The push job retries after a delay.
    connectionRetryLimit: 0,
  });

  return {
    async sendPush(deviceToken, { title, body, payload }) {
      const notification = new apn.Notification({
        topic: config.APNS_BUNDLE_ID,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        threadId: payload.targetId,
        // expo-notifications reads custom data from the key `body`.
        payload: { body: payload },
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      return failure ? convertToPushResult(failure) : { outcome: 'delivered' };
    },
  };
}
