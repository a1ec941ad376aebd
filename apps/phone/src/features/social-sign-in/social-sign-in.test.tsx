import { appSignInUrl } from '@music-discovery/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { createSignedInUser, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

const email = 'ada@example.com';

function enableGoogle(overrides) {
  return runServerCommand('setGoogleIdentity', {
    subject: '1',
    email,
    isEmailAuthoritative: true,
    ...overrides,
  });
}

test('shows a button only for a configured provider', async () => {
  await enableGoogle();

  await renderApp();

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test("opens Profile setup with the provider's name for a new account", async () => {
  await enableGoogle({ displayName: 'Ada Lovelace' });
  await renderApp();

  await pressControl('Continue with Google');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Ada Lovelace');
});

test('attaches the identity with an email code when the provider is not authoritative', async () => {
  const user = await createSignedInUser({ email });
  await enableGoogle({ isEmailAuthoritative: false });
  await renderApp();

  await pressControl('Continue with Google');
  await userEvent.paste(await screen.findByLabelText('Code'), await runServerCommand('getLatestCode', email));

  await screen.findByRole('tab', { name: 'Discover' });
  expect(await runServerCommand('selectRows', 'identities')).toMatchObject([{ userId: user.id }]);
});

test('shows an error when the provider fails', async () => {
  await enableGoogle();
  const { device } = await renderApp();
  device.authBrowser.openAuthSession = async () => `${appSignInUrl}?error=failed`;

  await pressControl('Continue with Google');

  expect(await screen.findByText("Can't sign in right now, retry")).toBeVisible();
});

test('shows no error when the user closes the browser', async () => {
  await enableGoogle();
  const { device } = await renderApp();
  device.authBrowser.openAuthSession = async () => null;

  await pressControl('Continue with Google');

  await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});
