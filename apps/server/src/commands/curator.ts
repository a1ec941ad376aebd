import { emailSchema } from '@music-discovery/contract';
import { z } from 'zod';
import { readDatabaseUrl, StartupError } from '../config.ts';
import { runWithDatabase } from '../database/database.ts';
import { requireMigratedDatabase } from '../database/migrate.ts';
import { runEntryPoint } from '../run-entry-point.ts';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

await runEntryPoint(async () => {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!commandArguments) throw new StartupError('Usage: npm run curator -- grant|revoke EMAIL');
  const [action, email] = commandArguments;

  const databaseUrl = readDatabaseUrl(process.env);
  await requireMigratedDatabase(databaseUrl);
  await runWithDatabase(databaseUrl, (database) =>
    database
      .updateTable('users')
      .set({ isCurator: action === 'grant' })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new StartupError(`No account has the address ${email}; sign up in the app first`),
      ),
  );
  console.log(action === 'grant' ? `${email} is a curator` : `${email} is not a curator`);
});
