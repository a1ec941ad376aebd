import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect } from 'vitest';
import { test } from '../../test/fixtures.ts';

function runCommand(databaseUrl, ...commandArguments) {
  return spawnSync(process.execPath, [path.join(import.meta.dirname, 'curator.ts'), ...commandArguments], {
    env: { DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}

test.for([
  ['grant', true],
  ['revoke', false],
])(
  '%s sets isCurator to %s in a running session',
  async ([action, isCurator], { createSignedInUser, databaseUrl }) => {
    const { client } = await createSignedInUser({ email: 'ada@example.com', isCurator: !isCurator });

    runCommand(databaseUrl, action, 'Ada@Example.com');

    expect(await client.getCurrentUser()).toMatchObject({ isCurator });
  },
);

test('fails for an address without an account', ({ databaseUrl }) => {
  expect(runCommand(databaseUrl, 'grant', 'unknown@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account has the address unknown@example.com'),
  });
});
