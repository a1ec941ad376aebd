import { fakeSocialSignIn } from '../../../../dev/server/fake-social-sign-in.ts';
import { getCurrentUser } from '../../../server/src/features/account/account.ts';
import { createSession } from '../../../server/src/features/auth/sessions.ts';
import { createJobHandlers } from '../../../server/src/job-handlers.ts';
import { createTrack, createUser } from '../../../server/test/factories.ts';
import { deleteAllRows } from '../../../server/test/test-database.ts';
import { createPlaybackCommands } from './playback-commands.mts';
import { createSharingCommands } from './sharing-commands.mts';

/** The commands of `runServerCommand`. Their parameters and results are serialized as JSON. */
export function createCommands(dependencies) {
  const { clock, database, mailer } = dependencies;
  const realJobHandlers = createJobHandlers(dependencies);
  const droppedQueueNames = new Set();

  async function runJobUnlessDropped(queueName, ...parameters) {
    if (!droppedQueueNames.has(queueName)) await realJobHandlers[queueName](...parameters);
  }

  const commands = {
    async resetServer() {
      clock.offsetMs = 0;
      droppedQueueNames.clear();
      dependencies.socialSignIn.providers = {};
      await deleteAllRows(database);
    },
    advanceTime: (duration) => clock.advanceTime(duration),
    getLatestCode: (email) => mailer.getLatestCode(email),
    /** Enables Google as a provider that signs everyone in as `identity`. */
    setGoogleIdentity(identity) {
      dependencies.socialSignIn.providers.google = {
        ...fakeSocialSignIn.providers.google,
        verifyCallback: async () => identity,
      };
    },
    runJob: (queueName, payload = {}) => realJobHandlers[queueName](payload),
    /** The queue's jobs complete without running, until the next test. */
    dropJobs: (queueName) => droppedQueueNames.add(queueName),

    createUser: (overrides) => createUser(database, { createdAt: clock.getNow(), ...overrides }),
    createSession: async (userId) => ({
      accessToken: await createSession(dependencies, userId),
      user: await getCurrentUser(dependencies, userId),
    }),
    createTrack: (overrides) =>
      createTrack(database, { createdAt: clock.getNow(), publishedAt: clock.getNow(), ...overrides }),
    selectRows: (table) => database.selectFrom(table).selectAll().execute(),
    ...createPlaybackCommands(dependencies),
    ...createSharingCommands(dependencies),
  };

  const jobHandlers = Object.fromEntries(
    Object.keys(realJobHandlers).map((queueName) => [
      queueName,
      (...parameters) => runJobUnlessDropped(queueName, ...parameters),
    ]),
  );
  return { commands, jobHandlers };
}
