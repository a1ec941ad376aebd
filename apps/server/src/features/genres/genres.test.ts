import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createTrack, createTrackIds, getRow } from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';
import { JobQueue } from '../../jobs/job-queue.ts';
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
    { ageDays: 0, expectedScore: 210 },
    { ageDays: 3.5, expectedScore: 176.588 },
    { ageDays: 28, expectedScore: 52.5 },
  ])('gives $expectedScore after $ageDays days', async ({ ageDays, expectedScore }, { clock, database }) => {
    const track = await createTrack(database, { playCount: 100, likeCount: 10, top8Count: 3 });
    clock.advanceTime({ hours: ageDays * 24 });

    await updateGenreScores({ clock, database });

    expect((await getRow(database, 'tracks', track.id)).score).toBeCloseTo(expectedScore);
  });

  test('updates more tracks than fit in one batch', async ({ clock, database }) => {
    await createTrackIds(database, 101, { playCount: 7 });

    await updateGenreScores({ clock, database });

    expect(await database.selectFrom('tracks').select('score').distinct().execute()).toEqual([{ score: 7 }]);
  });

  test('runs once when two workers create the same occurrence', async ({
    database,
    databaseUrl,
    dependencies,
  }) => {
    const queueName = 'update-genre-scores';
    const handleJob = vi.fn(() => updateGenreScores(dependencies));
    const workers = [1, 2].map(
      () => new JobQueue('worker', databaseUrl, dependencies.logger, dependencies.metrics),
    );
    const stopWorkers = () => Promise.all(workers.map((worker) => worker.stop()));
    onTestFinished(stopWorkers);
    for (const worker of workers) {
      await worker.start();
      await worker.enqueueJob(database, queueName, {});
    }

    await Promise.all(workers.map((worker) => worker.startWorkers({ [queueName]: handleJob })));
    // Deleting the schedule stops it from firing if this test runs on the hour.
    const schedules = await sql`DELETE FROM pgboss.schedule WHERE name = ${queueName} RETURNING cron`.execute(
      database,
    );
    await vi.waitFor(() => expect(handleJob).toHaveResolved(), { timeout: 30_000 });
    await stopWorkers();

    expect(schedules.rows).toEqual([{ cron: '0 * * * *' }]);
    expect(handleJob).toHaveBeenCalledOnce();
  });
});
