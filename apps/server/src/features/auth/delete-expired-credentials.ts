import type { Dependencies } from '../../dependencies.ts';

export async function deleteExpiredCredentials({
  clock,
  database,
}: Pick<Dependencies, 'clock' | 'database'>): Promise<void> {
  await database.deleteFrom('emailCodes').where('expiresAt', '<=', clock.getNow()).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<=', clock.getNow()).execute();
}
