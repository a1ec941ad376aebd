import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createTrack, createUser } from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { generateImage } from '../../../test/media-generators.ts';
import { test } from '../../../test/publishing-fixtures.ts';
import { createApp } from '../../app.ts';

const markup = `"><script>alert('&')</script>`;
const escapedMarkup = '&quot;&gt;&lt;script&gt;alert(&#39;&amp;&#39;)&lt;/script&gt;';

async function getPage(fetch, url) {
  const response = await fetch(url);
  const html = await response.text();
  const tags = html.matchAll(/<meta property="og:(\w+)" content="([^"]*)">/g);
  const openGraph = Object.fromEntries(tags.map(([, property, content]) => [property, content]));
  return { status: response.status, headers: response.headers, html, openGraph };
}

describe('the track page', () => {
  test('has the tags that link previews need', async ({ database, fetch }) => {
    const artist = await createUser(database, { displayName: 'Odile Varn' });
    const track = await createTrack(database, { artistId: artist.id, title: 'Low Tide Radio' });

    const { openGraph } = await getPage(fetch, `/t/${track.id}`);

    expect(openGraph).toMatchObject({
      title: 'Low Tide Radio by Odile Varn',
      type: 'music.song',
      url: `https://music.test/t/${track.id}`,
    });
  });

  test('has a preview image of at least 900 px for a 500 px cover', async ({
    createPublishedTrack,
    downloadFile,
    fetch,
  }) => {
    const track = await createPublishedTrack({ cover: await generateImage({ width: 500 }) });

    const { openGraph } = await getPage(fetch, track.shareUrl);

    const { width } = await sharp(await downloadFile(openGraph.image)).metadata();
    expect(width).toBeGreaterThanOrEqual(900);
  });

  test('links the Burst and not the full track', async ({ database, fetch }) => {
    const track = await createTrack(database);

    const { html } = await getPage(fetch, `/t/${track.id}`);

    expect(html.match(/[^"]+\.m4a/g)).toEqual([
      `https://music.test/media/tracks/${track.id}/bursts/60000.m4a`,
    ]);
  });

  test('escapes the title and the artist name', async ({ database, fetch }) => {
    const artist = await createUser(database, { displayName: markup });
    const track = await createTrack(database, { artistId: artist.id, title: markup });

    const { html } = await getPage(fetch, `/t/${track.id}`);

    expect(html).toContain(escapedMarkup);
    expect(html).not.toContain('<script');
  });

  test('allows no scripts', async ({ database, fetch }) => {
    const { headers } = await getPage(fetch, `/t/${(await createTrack(database)).id}`);

    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none';(?!.*script-src)/);
  });

  test('returns 410 without the title for a removed track', async ({ database, fetch }) => {
    const track = await createTrack(database, { state: 'removed', title: 'Old title' });

    const { status, html } = await getPage(fetch, `/t/${track.id}`);

    expect(status).toBe(410);
    expect(html).toContain('This song was removed');
    expect(html).not.toContain('Old title');
  });

  test('returns 404 for a draft', async ({ database, fetch }) => {
    const track = await createTrack(database, { state: 'draft' });

    expect((await fetch(`/t/${track.id}`)).status).toBe(404);
  });

  test('returns 404 for a track by a suspended artist', async ({ database, fetch }) => {
    const artist = await createUser(database, { suspendedAt: initialTime });
    const track = await createTrack(database, { artistId: artist.id });

    expect((await fetch(`/t/${track.id}`)).status).toBe(404);
  });

  test('returns an HTML 404 page for a malformed id', async ({ fetch }) => {
    expect(await getPage(fetch, '/t/0b5c')).toMatchObject({
      status: 404,
      html: expect.stringContaining('We can’t find this song'),
    });
  });
});

describe('the profile page', () => {
  test('opens the profile in the app, for a handle with @ and capitals', async ({ database, fetch }) => {
    await createUser(database, { handle: 'odile' });

    const { html } = await getPage(fetch, '/u/@Odile');

    expect(html).toContain('href="musicdiscovery://u/odile"');
  });

  test('escapes the name and the bio', async ({ database, fetch }) => {
    const user = await createUser(database, { displayName: markup, bio: markup });

    const { html } = await getPage(fetch, `/u/${user.handle}`);

    expect(html).toContain(escapedMarkup);
    expect(html).not.toContain('<script');
  });

  test('has a preview image of at least 900 px for a small avatar', async ({
    artist,
    downloadFile,
    fetch,
    uploadFile,
  }) => {
    const avatar = await uploadFile('avatar', await generateImage({ width: 500 }));
    const profile = await artist.client.setProfile({
      body: { handle: 'odile', displayName: 'Odile', genres: [], avatarUploadId: avatar.id },
    });

    const { openGraph } = await getPage(fetch, profile.shareUrl);

    const { width } = await sharp(await downloadFile(openGraph.image)).metadata();
    expect(width).toBeGreaterThanOrEqual(900);
  });

  test('has a preview image of at least 900 px without an avatar', async ({
    artist,
    downloadFile,
    fetch,
  }) => {
    const { openGraph } = await getPage(fetch, `/u/${artist.handle}`);

    const { width } = await sharp(await downloadFile(openGraph.image)).metadata();
    expect(width).toBeGreaterThanOrEqual(900);
  });

  test('returns 404 for a suspended user', async ({ database, fetch }) => {
    const user = await createUser(database, { suspendedAt: initialTime });

    expect((await fetch(`/u/${user.handle}`)).status).toBe(404);
  });
});

describe('the association files', () => {
  async function getAssociationFile(dependencies, configOverrides, fileName) {
    await using app = await createApp({
      ...dependencies,
      config: { ...dependencies.config, ...configOverrides },
    });
    return (await app.inject(`/.well-known/${fileName}`)).json();
  }

  test('give the iOS app the track and profile paths', async ({ dependencies }) => {
    const iosApp = { IOS_APP_ID: 'ABCDE12345.test.music' };

    const { applinks } = await getAssociationFile(dependencies, { iosApp }, 'apple-app-site-association');

    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.test.music'], components: [{ '/': '/t/*' }, { '/': '/u/*' }] },
    ]);
  });

  test('name the Android package and its certificates', async ({ dependencies }) => {
    const androidApp = { ANDROID_PACKAGE_NAME: 'test.music', ANDROID_CERTIFICATE_FINGERPRINTS: ['AA:BB'] };

    const statements = await getAssociationFile(dependencies, { androidApp }, 'assetlinks.json');

    expect(statements).toMatchObject([
      { target: { package_name: 'test.music', sha256_cert_fingerprints: ['AA:BB'] } },
    ]);
  });

  test('return 404 without configuration', async ({ fetch }) => {
    expect((await fetch('/.well-known/assetlinks.json')).status).toBe(404);
  });
});
