import type { PushNotification, PushResult, PushSender } from '../src/features/push/push-sender.ts';

export class InMemoryPushSender implements PushSender {
  /** Every attempt, regardless of its result. */
  readonly sentPushes: (PushNotification & { token: string })[] = [];
  /** The result for a token. Any other token is `delivered`. */
  readonly resultsByToken = new Map<string, PushResult>();

  async sendPush(token: string, notification: PushNotification): Promise<PushResult> {
    this.sentPushes.push({ token, ...notification });
    return this.resultsByToken.get(token) ?? { outcome: 'delivered' };
  }
}
