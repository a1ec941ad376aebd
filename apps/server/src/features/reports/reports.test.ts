import { socketCloseCodes } from '@music-discovery/contract';
import { expect } from 'vitest';
import { openSocket, postMessage, readMessages, test as chatTest } from '../../../test/chat-fixtures.ts';
import { createBlock, createTrack } from '../../../test/factories.ts';

const test = chatTest.extend({
  reporter: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  trackId: async ({ artist, database }, use) =>
    use((await createTrack(database, { artistId: artist.id })).id),
});

function sendReport({ client }, body) {
  return client.createReport({ body: { reason: 'spam', ...body } });
}

function resolveReport({ client }, report, state) {
  return client.resolveReport({ params: { reportId: report.id }, body: { state } });
}

async function listReports({ client }, state = 'open') {
  return (await client.listReports({ query: { state } })).items;
}

test('returns the open report for repeated and concurrent reports of a target', async ({
  artist,
  reporter,
}) => {
  const reports = await Promise.all([1, 2, 3].map(() => sendReport(reporter, { userId: artist.id })));

  expect(new Set(reports.map(({ id }) => id)).size).toBe(1);
});

test('rejects a report with two targets', async ({ artist, reporter, trackId }) => {
  await expect(sendReport(reporter, { userId: artist.id, trackId })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('returns not_found for a message that the reporter cannot read', async ({
  directConversationId,
  reporter,
  sender,
}) => {
  const message = await postMessage(sender, directConversationId);

  await expect(sendReport(reporter, { messageId: message.id })).rejects.toMatchObject({ code: 'not_found' });
});

test('rejects the 51st report of a day', async ({ dependencies, reporter, trackId }) => {
  for (let index = 0; index < 49; index++) {
    await dependencies.rateLimiter.consumeLimit('reports', reporter.id);
  }
  await sendReport(reporter, { trackId });

  await expect(sendReport(reporter, { trackId })).rejects.toMatchObject({ code: 'rate_limited' });
});

test('pages open reports oldest first', async ({ artist, clock, curator, reporter, trackId }) => {
  const olderReport = await sendReport(reporter, { trackId });
  clock.advanceTime({ minutes: 1 });
  const newerReport = await sendReport(reporter, { userId: artist.id });

  const firstPage = await curator.client.listReports({ query: { limit: 1 } });
  const secondPage = await curator.client.listReports({ query: { cursor: firstPage.nextCursor } });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([olderReport, newerReport]);
});

test('shows the curator a track whose artist blocked them', async ({
  artist,
  curator,
  database,
  reporter,
  trackId,
}) => {
  await createBlock(database, { blockerId: artist.id, blockedId: curator.id });

  await sendReport(reporter, { trackId });

  expect(await listReports(curator)).toMatchObject([
    { reportedUser: { id: artist.id }, content: { track: { id: trackId } } },
  ]);
});

test('shows the curator only the reported message', async ({
  curator,
  directConversationId,
  recipient,
  sender,
}) => {
  const message = await postMessage(sender, directConversationId, { body: 'Reported' });
  await postMessage(sender, directConversationId, { body: 'Private' });

  await sendReport(recipient, { messageId: message.id });

  const reports = await listReports(curator);
  expect(reports.map(({ content }) => content)).toEqual([{ kind: 'message', body: 'Reported', track: null }]);
});

test('upholding removes the track and sets removalReason', async ({ artist, curator, reporter, trackId }) => {
  await resolveReport(curator, await sendReport(reporter, { trackId, reason: 'copyright' }), 'upheld');

  expect((await artist.client.listOwnTracks()).items).toMatchObject([
    { state: 'removed', removalReason: 'copyright' },
  ]);
});

test('upholding erases the message', async ({ curator, directConversationId, recipient, sender }) => {
  const message = await postMessage(sender, directConversationId, { body: 'Reported' });
  await postMessage(sender, directConversationId, { body: 'Kept' });

  await resolveReport(curator, await sendReport(recipient, { messageId: message.id }), 'upheld');

  expect(await readMessages(recipient, directConversationId)).toMatchObject([
    { body: null },
    { body: 'Kept' },
  ]);
});

test('upholding a profile report signs the user out', async ({ artist, curator, reporter }) => {
  await resolveReport(curator, await sendReport(reporter, { userId: artist.id }), 'upheld');

  await expect(artist.client.getCurrentUser()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("upholding a profile report closes the user's open socket", async ({
  artist,
  baseUrl,
  curator,
  reporter,
}) => {
  const socket = await openSocket(baseUrl, artist);

  await resolveReport(curator, await sendReport(reporter, { userId: artist.id }), 'upheld');

  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('a curator cannot suspend their own account', async ({ curator, reporter }) => {
  const report = await sendReport(reporter, { userId: curator.id });

  await expect(resolveReport(curator, report, 'upheld')).rejects.toMatchObject({ code: 'forbidden' });
});

test('upholding closes the other reports of that target only', async ({
  artist,
  curator,
  reporter,
  thirdUser,
  trackId,
}) => {
  await sendReport(thirdUser, { trackId, reason: 'offensive' });
  const profileReport = await sendReport(thirdUser, { userId: artist.id });

  await resolveReport(curator, await sendReport(reporter, { trackId }), 'upheld');

  expect(await listReports(curator)).toMatchObject([profileReport]);
});

test('dismissing leaves a report with another reason open', async ({
  curator,
  reporter,
  thirdUser,
  trackId,
}) => {
  const copyrightReport = await sendReport(thirdUser, { trackId, reason: 'copyright' });

  await resolveReport(curator, await sendReport(reporter, { trackId }), 'dismissed');

  expect(await listReports(curator)).toMatchObject([
    { ...copyrightReport, content: { track: { state: 'published' } } },
  ]);
});

test('dismissing an upheld report restores the track', async ({ curator, reporter, trackId }) => {
  const report = await resolveReport(curator, await sendReport(reporter, { trackId }), 'upheld');

  await resolveReport(curator, report, 'dismissed');

  expect(await reporter.client.getTrack({ params: { trackId } })).toMatchObject({
    state: 'published',
    removalReason: null,
  });
});

test('rejects the dismissal of an upheld report when expectedState is open', async ({
  curator,
  reporter,
  trackId,
}) => {
  const report = await resolveReport(curator, await sendReport(reporter, { trackId }), 'upheld');

  const dismissal = curator.client.resolveReport({
    params: { reportId: report.id },
    body: { state: 'dismissed', expectedState: 'open' },
  });

  await expect(dismissal).rejects.toMatchObject({ code: 'report_already_resolved' });
});

test('dismissing an upheld report restores the account and its tracks', async ({
  artist,
  curator,
  reporter,
  trackId,
}) => {
  const report = await resolveReport(curator, await sendReport(reporter, { userId: artist.id }), 'upheld');

  await resolveReport(curator, report, 'dismissed');

  const { items } = await reporter.client.listUserTracks({ params: { userId: artist.id } });
  expect(items).toMatchObject([{ id: trackId }]);
});

test('cannot undo a removal once the owner has deleted the track', async ({
  artist,
  curator,
  reporter,
  trackId,
}) => {
  const report = await resolveReport(curator, await sendReport(reporter, { trackId }), 'upheld');

  await artist.client.deleteTrack({ params: { trackId } });

  await expect(resolveReport(curator, report, 'dismissed')).rejects.toMatchObject({
    code: 'undo_unavailable',
  });
});

test.for([
  [20, true],
  [21, false],
])(
  '%i days after a removal, canUndo is %s',
  async ([days, canUndo], { clock, curator, jobHandlers, reporter, trackId }) => {
    await resolveReport(curator, await sendReport(reporter, { trackId }), 'upheld');

    clock.advanceTime({ days });
    await jobHandlers['delete-expired-media']();

    expect(await listReports(curator, 'upheld')).toMatchObject([{ canUndo }]);
  },
);
