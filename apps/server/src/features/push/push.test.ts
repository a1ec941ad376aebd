import { limits } from '@music-discovery/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createBlock, createPushToken, createUser } from '../../../test/factories.ts';
import { test as baseTest } from '../../../test/fixtures.ts';
import { listQueuedJobs } from '../../../test/test-jobs.ts';
import { enqueuePush } from './enqueue-push.ts';

const test = baseTest.extend({
  actor: async ({ database }, use) => use(await createUser(database, { handle: 'ada', displayName: 'Ada' })),
  recipient: async ({ createSignedInUser }, use) => {
    const recipient = await createSignedInUser();
    await recipient.client.setPushToken({ body: { platform: 'ios', token: 'aa' } });
    await use(recipient);
  },
  enqueueEvent: ({ actor, recipient, dependencies }, use) =>
    use((overrides) =>
      enqueuePush(dependencies.jobQueue, dependencies.database, {
        type: 'connect.accepted',
        actorId: actor.id,
        recipientIds: [recipient.id],
        targetId: actor.id,
        ...overrides,
      }),
    ),
  /** Runs the jobs, and returns the device token of every attempt. */
  sendQueuedPushes: ({ pushSender, runJobs }, use) =>
    use(async () => {
      await runJobs();
      return pushSender.sentPushes.map((push) => push.token);
    }),
});

test("sends the type, the actor's handle and the target id", async ({
  actor,
  enqueueEvent,
  pushSender,
  runJobs,
}) => {
  await enqueueEvent({ type: 'follow.new' });

  await runJobs();

  expect(pushSender.sentPushes).toEqual([
    {
      token: 'aa',
      title: 'New follower',
      body: 'Ada started following you',
      payload: { type: 'follow.new', actorHandle: 'ada', targetId: actor.id },
    },
  ]);
});

test('enqueues one job for several recipients', async ({ database, enqueueEvent, recipient }) => {
  const otherRecipient = await createUser(database);
  await createPushToken(database, otherRecipient.id);

  await enqueueEvent({ recipientIds: [recipient.id, otherRecipient.id] });

  expect(await listQueuedJobs(database)).toHaveLength(1);
});

test('enqueues no job when no recipient has a token', async ({ database, enqueueEvent }) => {
  const userWithoutToken = await createUser(database);

  await enqueueEvent({ recipientIds: [userWithoutToken.id] });

  expect(await listQueuedJobs(database)).toEqual([]);
});

test('notifies every device of a recipient', async ({
  database,
  enqueueEvent,
  recipient,
  sendQueuedPushes,
}) => {
  const secondToken = await createPushToken(database, recipient.id);

  await enqueueEvent({ type: 'follow.new' });

  expect(new Set(await sendQueuedPushes())).toEqual(new Set(['aa', secondToken]));
});

test('does not notify the actor', async ({ actor, database, enqueueEvent, recipient, sendQueuedPushes }) => {
  await createPushToken(database, actor.id);

  await enqueueEvent({ recipientIds: [actor.id, recipient.id] });

  expect(await sendQueuedPushes()).toEqual(['aa']);
});

test('omits only the event types that the recipient disabled', async ({
  enqueueEvent,
  pushSender,
  recipient,
  runJobs,
}) => {
  await recipient.client.updateSettings({ body: { disabledPushEvents: ['follow.new'] } });

  await enqueueEvent({ type: 'follow.new' });
  await enqueueEvent({ type: 'connect.request' });
  await runJobs();

  expect(pushSender.sentPushes.map((push) => push.payload.type)).toEqual(['connect.request']);
});

test('enqueues no job when the recipient blocked the actor', async ({
  actor,
  database,
  enqueueEvent,
  recipient,
}) => {
  await createBlock(database, { blockerId: recipient.id, blockedId: actor.id });

  await enqueueEvent();

  expect(await listQueuedJobs(database)).toEqual([]);
});

test('drops a queued push when the actor blocks the recipient', async ({
  actor,
  database,
  enqueueEvent,
  recipient,
  sendQueuedPushes,
}) => {
  await enqueueEvent();

  await createBlock(database, { blockerId: actor.id, blockedId: recipient.id });

  expect(await sendQueuedPushes()).toEqual([]);
});

test.for(['follow.new', 'connect.request'])(
  'notifies once for a repeated %s',
  async (type, { enqueueEvent, sendQueuedPushes }) => {
    await enqueueEvent({ type });
    await enqueueEvent({ type });

    expect(await sendQueuedPushes()).toEqual(['aa']);
  },
);

test("replaces a session's earlier token", async ({ enqueueEvent, recipient, sendQueuedPushes }) => {
  await recipient.client.setPushToken({ body: { platform: 'ios', token: 'bb' } });

  await enqueueEvent();

  expect(await sendQueuedPushes()).toEqual(['bb']);
});

test('stops notifying a device that another user registered', async ({
  createSignedInUser,
  enqueueEvent,
  sendQueuedPushes,
}) => {
  const nextOwner = await createSignedInUser();
  await nextOwner.client.setPushToken({ body: { platform: 'ios', token: 'aa' } });

  await enqueueEvent();

  expect(await sendQueuedPushes()).toEqual([]);
});

test('stops notifying a device after sign-out', async ({ enqueueEvent, recipient, sendQueuedPushes }) => {
  await enqueueEvent();

  await recipient.client.deleteSession();

  expect(await sendQueuedPushes()).toEqual([]);
});

test('stops notifying a device whose session has expired', async ({
  clock,
  enqueueEvent,
  sendQueuedPushes,
}) => {
  clock.advanceTime({ days: limits.sessionLifetimeDays });

  await enqueueEvent();

  expect(await sendQueuedPushes()).toEqual([]);
});

test('rejects an APNs token that is not hexadecimal', async ({ recipient }) => {
  await expect(
    recipient.client.setPushToken({ body: { platform: 'ios', token: 'aa/bb' } }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test.for([
  ['unregistered', 0],
  ['rejected', 1],
])(
  'after the result %s, %i tokens remain',
  async ([outcome, expectedCount], { database, enqueueEvent, pushSender, runJobs }) => {
    pushSender.resultsByToken.set('aa', { outcome });

    await enqueueEvent();
    await runJobs();

    expect(await database.selectFrom('pushTokens').selectAll().execute()).toHaveLength(expectedCount);
  },
);

test('retries a failing device 3 times and no other device', async ({
  database,
  enqueueEvent,
  pushSender,
  recipient,
  sendQueuedPushes,
}) => {
  const workingToken = await createPushToken(database, recipient.id);
  pushSender.resultsByToken.set('aa', { outcome: 'retryable', reason: '503' });

  await enqueueEvent();

  expect((await sendQueuedPushes()).sort()).toEqual([workingToken, 'aa', 'aa', 'aa', 'aa'].sort());
});

test.for([
  [undefined, 60],
  [600, 600],
])(
  'with Retry-After %s, delays the retry by %i s',
  async ([retryAfterSeconds, expectedSeconds], { database, enqueueEvent, jobHandlers, pushSender }) => {
    pushSender.resultsByToken.set('aa', { outcome: 'retryable', reason: '429', retryAfterSeconds });
    await enqueueEvent();
    const [job] = await listQueuedJobs(database);

    await jobHandlers['send-push'](job.data);

    const { rows } = await sql`
    SELECT extract(epoch FROM start_after - created_on)::integer AS seconds FROM pgboss.job WHERE id <> ${job.id}
  `.execute(database);
    expect(rows).toEqual([{ seconds: expectedSeconds }]);
  },
);
