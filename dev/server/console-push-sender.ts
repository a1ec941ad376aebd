import type { PushSender } from '@music-discovery/server/src/features/push/push-sender.ts';

export const consolePushSender: PushSender = {
  sendPush(deviceToken, { title, body, payload }) {
    console.log(`Push to device ${deviceToken.slice(0, 8)}:`, JSON.stringify({ title, body, ...payload }));
    return Promise.resolve({ outcome: 'delivered' });
  },
};
