import { screen, userEvent } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Linking } from 'react-native';
import { installFakeTimeout, rejectOnAbort } from '../../../test/fake-timeout.ts';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createSignedInUser, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

const photoBytes = readFileSync(path.join(__dirname, '../../../assets/icon.png'));

async function pressCheckboxes(...names) {
  for (const name of names) await userEvent.press(screen.getByRole('checkbox', { name }));
}

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function getStoredProfile(user) {
  return (await user.client.getCurrentUser()).profile;
}

describe('Profile setup', () => {
  async function openFilledSetup() {
    const user = await createSignedInUser({ handle: null });
    const { device } = await renderApp({ user });
    await fillField('Handle', 'mika');
    await fillField('Display name', 'Mika Orrel');
    return { user, device };
  }

  async function finishSetup(user) {
    await pressControl('Start listening');
    await screen.findByRole('tab', { name: 'Discover' });
    return getStoredProfile(user);
  }

  test('saves the profile', async () => {
    const { user } = await openFilledSetup();
    await pressCheckboxes('Vocalist', 'Folk', 'Jazz');
    await pressControl('Instagram');
    await fillField('Instagram link', '@mika.sings');

    expect(await finishSetup(user)).toMatchObject({
      handle: 'mika',
      displayName: 'Mika Orrel',
      roles: ['vocalist'],
      genres: ['folk', 'jazz'],
      links: [{ kind: 'instagram', url: 'https://instagram.com/mika.sings' }],
    });
  });

  test('uploads the picked photo as the avatar', async () => {
    const { user, device } = await openFilledSetup();
    device.mediaPicker.setImage(photoBytes, 1024);
    await pressControl('Add photo');

    const { avatarUrl } = await finishSetup(user);

    expect((await nodeFetch(avatarUrl, { method: 'HEAD' })).status).toBe(200);
  });

  test('shows an error when the photo has not uploaded after 60 s', async () => {
    const { device } = await openFilledSetup();
    device.mediaPicker.setImage(photoBytes, 1024);
    await pressControl('Add photo');
    const expireTimeout = installFakeTimeout(60_000);
    device.fileStorage.sendFile = (fileUri, url, { signal }) => rejectOnAbort(signal);
    await pressControl('Start listening');

    expireTimeout();

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('offers Open Settings when photo access is denied', async () => {
    const { device } = await openFilledSetup();
    device.mediaPicker.imageResult = { status: 'denied' };

    await pressControl('Add photo');
    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('lower-cases the handle and drops its @', async () => {
    await openFilledSetup();

    await fillField('Handle', '@Mika_Orrel');

    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('mika_orrel');
  });

  test('shows that a handle is taken before the form is submitted', async () => {
    await runServerCommand('createUser', { handle: 'odile' });
    await openFilledSetup();

    await fillField('Handle', 'odile');

    expect(await screen.findByRole('alert')).toHaveTextContent('That handle is taken.');
  });

  test('reports a handle that was taken after its check', async () => {
    await openFilledSetup();
    await screen.findByText('Available');
    await runServerCommand('createUser', { handle: 'mika' });

    await pressControl('Start listening');

    expect(await screen.findByRole('alert')).toHaveTextContent('That handle is taken.');
  });

  test.each([
    ['Handle', 'mi', 'Use at least 3 characters.'],
    ['Handle', 'mika.orrel', 'Use only a–z, 0–9 and _.'],
    ['Display name', '  ', 'Enter the name that people will see.'],
  ])('rejects the %s "%s"', async (label, text, expectedMessage) => {
    await openFilledSetup();

    await fillField(label, text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test("rejects a link to another network's host", async () => {
    await openFilledSetup();
    await pressControl('Spotify');
    await fillField('Spotify link', 'soundcloud.com/mika');

    await pressControl('Start listening');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a link like open.spotify.com/);
  });

  test('does not select a fourth genre', async () => {
    await openFilledSetup();

    await pressCheckboxes('Pop', 'Rock', 'Folk', 'Jazz');

    expect(screen.getByRole('checkbox', { name: 'Folk' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Jazz' })).not.toBeChecked();
  });

  test('keeps the input for a retry after a failed save', async () => {
    const { user, device } = await openFilledSetup();
    await setDeviceStatus(device, { isOnline: false });
    await pressControl('Start listening');
    await screen.findByText(/Not saved/);

    await setDeviceStatus(device, { isOnline: true });

    expect(await finishSetup(user)).toMatchObject({ displayName: 'Mika Orrel' });
  });
});

describe('Edit profile', () => {
  async function openEditProfile(userOverrides) {
    const user = await createSignedInUser(userOverrides);
    const { device } = await renderApp({ user, url: '/edit-profile' });
    return { user, device };
  }

  async function saveProfile(user) {
    await pressControl('Save');
    await screen.findByRole('tab', { name: 'Discover' });
    return getStoredProfile(user);
  }

  async function openEditProfileWithAvatar() {
    const { user, device } = await openEditProfile();
    device.mediaPicker.setImage(photoBytes, 1024);
    await pressControl('Add photo');
    await saveProfile(user);
    await renderApp({ device, url: '/edit-profile' });
    return user;
  }

  test('saves the bio', async () => {
    const { user } = await openEditProfile({ genres: ['jazz'] });

    await fillField('Bio', 'Songs from the night shift');

    expect(await saveProfile(user)).toMatchObject({ bio: 'Songs from the night shift', genres: ['jazz'] });
  });

  test('keeps an unchanged avatar', async () => {
    const user = await openEditProfileWithAvatar();

    expect(await saveProfile(user)).toMatchObject({ avatarUrl: expect.any(String) });
  });

  test('removes the avatar', async () => {
    const user = await openEditProfileWithAvatar();

    await pressControl('Change photo');
    await pressControl('Remove photo');

    expect(await saveProfile(user)).toMatchObject({ avatarUrl: null });
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await openEditProfile();
    await fillField('Bio', 'Unsaved');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Unsaved');
  });

  test('closes when the user discards the changes', async () => {
    await openEditProfile();
    await fillField('Bio', 'Unsaved');

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
  });
});
