import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { createTrack, createTrackIds, getRow } from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';
import { listQueuedJobs } from '../../../test/test-jobs.ts';
import { updateGenreScores } from './update-genre-scores.ts';

describe('listGenreTracks', () => {
  const params = { genre: 'pop' };

  test("ranks a genre's tracks by score, then newest first", async ({ createSignedInUser, database }) => {
    const { client } = await createSignedInUser();
    const expectedTracks = [
      await createTrack(database, { score: 9 }),
      await createTrack(database, { score: 1 / 3 }),
      await createTrack(database, { score: 1 / 3, publishedAt: subDays(initialTime, 1) }),
      await createTrack(database, { score: 0 }),
    ];
    await createTrack(database, { genre: 'jazz', score: 50 });

    const trackIds = await listAllIds(client.listGenreTracks, { params });

    expect(trackIds).toEqual(expectedTracks.map((track) => track.id));
  });

  test('ends at rank 100', async ({ createSignedInUser, database }) => {
    const { client } = await createSignedInUser();
    await createTrackIds(database, 101);

    const trackIds = await listAllIds(client.listGenreTracks, { params, query: { limit: 60 } });

    expect(new Set(trackIds).size).toBe(100);
  });
});

describe('updateGenreScores', () => {
  test.for([
    { counter: 'playCount', weight: 1 },
    { counter: 'likeCount', weight: 5 },
    { counter: 'top8Count', weight: 20 },
  ])('gives $counter the weight $weight', async ({ counter, weight }, { clock, database }) => {
    const track = await createTrack(database, { [counter]: 3 });

    await updateGenreScores({ clock, database });

    expect((await getRow(database, 'tracks', track.id)).score).toBe(3 * weight);
  });

  test.for([
    { ageDays: 3.5, expectedScore: 84.09 },
    { ageDays: 28, expectedScore: 25 },
  ])(
    'halves a score every 14 days, at an age of $ageDays days',
    async ({ ageDays, expectedScore }, { clock, database }) => {
      const track = await createTrack(database, { playCount: 100 });
      clock.advanceTime({ hours: ageDays * 24 });

      await updateGenreScores({ clock, database });

      expect((await getRow(database, 'tracks', track.id)).score).toBeCloseTo(expectedScore);
    },
  );

  test('updates more tracks than fit in one batch', async ({ clock, database }) => {
    await createTrackIds(database, 101, { playCount: 7 });

    await updateGenreScores({ clock, database });

    expect(await database.selectFrom('tracks').select('score').distinct().execute()).toEqual([{ score: 7 }]);
  });
});

describe('the update-genre-scores queue', () => {
  const queueName = 'update-genre-scores';

  /** Returns the deleted schedules. A remaining one would fire if a test ran on the hour. */
  async function deleteSchedules(database) {
    return (await sql`DELETE FROM pgboss.schedule RETURNING name, cron`.execute(database)).rows;
  }

  test('is scheduled hourly', async ({ database, workerQueue }) => {
    await workerQueue.startWorkers({ [queueName]: vi.fn() });

    expect(await deleteSchedules(database)).toContainEqual({ name: queueName, cron: '0 * * * *' });
  });

  test('holds one job when an occurrence is enqueued twice', async ({ database, dependencies }) => {
    await dependencies.jobQueue.enqueueJob(database, queueName, {});
    await dependencies.jobQueue.enqueueJob(database, queueName, {});

    expect(await listQueuedJobs(database)).toHaveLength(1);
  });
});
