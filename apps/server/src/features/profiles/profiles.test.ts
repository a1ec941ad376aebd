import { expect } from 'vitest';
import { createUpload, createUser } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';

const profile = { handle: 'mika', displayName: 'Mika Orrel', genres: ['folk'] };

test('creates a profile with no followers', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser({ handle: null });

  await client.setProfile({ body: profile });

  expect((await client.getCurrentUser()).profile).toMatchObject({ ...profile, followerCount: 0 });
});

test('returns profile_required before Profile setup', async ({ createSignedInUser, database }) => {
  const { client } = await createSignedInUser({ handle: null });
  const artist = await createUser(database);

  await expect(client.getProfile({ params: { userId: artist.id } })).rejects.toMatchObject({
    code: 'profile_required',
  });
});

test('lower-cases the handle and drops a leading @', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser();

  expect(await client.setProfile({ body: { ...profile, handle: ' @Mika_O ' } })).toMatchObject({
    handle: 'mika_o',
  });
});

test.for(['ab', 'a'.repeat(25), 'mika orrel', 'mika.orrel', 'mika-orrel', 'mïka'])(
  'rejects the handle "%s"',
  async (handle, { createSignedInUser }) => {
    const { client } = await createSignedInUser();

    await expect(client.setProfile({ body: { ...profile, handle } })).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining('handle'),
    });
  },
);

test('rejects a fourth favourite genre', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser();

  await expect(
    client.setProfile({ body: { ...profile, genres: ['folk', 'pop', 'jazz', 'rock'] } }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test("returns handle_taken for another user's handle", async ({ createSignedInUser, database }) => {
  await createUser(database, { handle: 'mika' });
  const { client } = await createSignedInUser();

  await expect(client.setProfile({ body: profile })).rejects.toMatchObject({ code: 'handle_taken' });
});

test.for([
  ['unused', true],
  ['own_handle', true],
  ['other_handle', false],
])(
  'reports the availability of the handle %s as %s',
  async ([handle, isAvailable], { createSignedInUser, database }) => {
    await createUser(database, { handle: 'other_handle' });
    const { client } = await createSignedInUser({ handle: 'own_handle' });

    expect(await client.getHandleAvailability({ params: { handle } })).toEqual({ isAvailable });
  },
);

test('finds a profile by its handle', async ({ createSignedInUser, database }) => {
  const artist = await createUser(database, { handle: 'mika' });
  const { client } = await createSignedInUser();

  expect(await client.getProfileByHandle({ params: { handle: 'Mika' } })).toMatchObject({ id: artist.id });
});

test('stores links as https URLs', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser();

  const { links } = await client.setProfile({
    body: { ...profile, links: [{ kind: 'instagram', url: '@mika' }] },
  });

  expect(links).toEqual([{ kind: 'instagram', url: 'https://instagram.com/mika' }]);
});

test('keeps the optional fields that an update omits', async ({ createSignedInUser, database }) => {
  const user = await createSignedInUser();
  const avatar = await createUpload(database, { ownerId: user.id, kind: 'avatar' });
  const firstProfile = await user.client.setProfile({
    body: { ...profile, bio: 'Tape loops', avatarUploadId: avatar.id, links: [{ kind: 'x', url: '@mika' }] },
  });

  expect(await user.client.setProfile({ body: profile })).toEqual(firstProfile);
});

test("returns 404 for another user's avatar upload", async ({ createSignedInUser, database }) => {
  const owner = await createUser(database);
  const avatar = await createUpload(database, { ownerId: owner.id, kind: 'avatar' });
  const { client } = await createSignedInUser();

  await expect(client.setProfile({ body: { ...profile, avatarUploadId: avatar.id } })).rejects.toMatchObject({
    status: 404,
  });
});
