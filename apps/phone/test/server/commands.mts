import { fakeSocialSignIn } from '../../../../dev/server/fake-social-sign-in.ts';
import { getCurrentUser } from '../../../server/src/features/account/account.ts';
import { createSession } from '../../../server/src/features/auth/sessions.ts';
import { createJobHandlers } from '../../../server/src/job-handlers.ts';
import { createTrack, createUser, insertRow } from '../../../server/test/factories.ts';
import { deleteAllRows } from '../../../server/test/test-database.ts';
import { createPlaybackCommands } from './playback-commands.mts';
import { createSharingCommands } from './sharing-commands.mts';

/** What a screen test can run in the server process with `runServerCommand`. Values travel as JSON. */
export function createCommands(dependencies) {
  const { clock, database, mailer } = dependencies;
  const realJobHandlers = createJobHandlers(dependencies);
  const queueFaults = new Map();

  async function runJobUnlessFaulty(queueName, ...parameters) {
    const fault = queueFaults.get(queueName);
    if (fault === 'throw') throw new Error(`Injected fault in ${queueName}`);
    if (fault !== 'drop') await realJobHandlers[queueName](...parameters);
  }

  const commands = {
    async resetServer() {
      clock.offsetMs = 0;
      queueFaults.clear();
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
    /** With 'throw' the queue's jobs fail, with 'drop' they never run, and with null they work again. */
    setQueueFault: (queueName, fault) => queueFaults.set(queueName, fault),

    createUser: (overrides) => createUser(database, { createdAt: clock.getNow(), ...overrides }),
    createSession: async (userId) => ({
      accessToken: await createSession(dependencies, userId),
      user: await getCurrentUser(dependencies, userId),
    }),
    createTrack: (overrides) =>
      createTrack(database, { createdAt: clock.getNow(), publishedAt: clock.getNow(), ...overrides }),
    insertRow: (table, values) => insertRow(database, table, { createdAt: clock.getNow(), ...values }),
    selectRows: (table) => database.selectFrom(table).selectAll().execute(),
    ...createPlaybackCommands(dependencies),
    ...createSharingCommands(dependencies),
  };

  const jobHandlers = Object.fromEntries(
    Object.keys(realJobHandlers).map((queueName) => [
      queueName,
      (...parameters) => runJobUnlessFaulty(queueName, ...parameters),
    ]),
  );
  return { commands, jobHandlers };
}
