import type { Dependencies } from '../../dependencies.ts';

export async function deleteExpiredCredentials({
  clock,
  database,
}: Pick<Dependencies, 'clock' | 'database'>): Promise<void> {
  for (const table of ['authorizationRequests', 'emailCodes', 'sessions', 'socialCodes'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', clock.getNow()).execute();
  }
}
