import { appSignInUrl } from '@music-discovery/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createSignedInUser, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

const email = 'mika@example.com';

async function submitEmail(text = email) {
  await userEvent.paste(await screen.findByLabelText('Email'), text);
  await pressControl('Email me a code');
}

async function requestCode() {
  await submitEmail();
  await screen.findByLabelText('Code');
  return runServerCommand('getLatestCode', email);
}

function pasteCode(text) {
  return userEvent.paste(screen.getByLabelText('Code'), text);
}

async function submitWrongCode(correctCode) {
  await pasteCode(correctCode === '000000' ? '111111' : '000000');
  await waitFor(() => expect(screen.getByLabelText('Code')).toHaveDisplayValue(''));
}

async function exhaustHourlyCodes() {
  const { client } = await createSignedInUser();
  for (let codeIndex = 0; codeIndex < 5; codeIndex++) await client.requestEmailCode({ body: { email } });
}

test('plays the first Burst in Discover for an account with a profile', async () => {
  await runServerCommand('createTracksWithBurstFiles', 1);
  await runServerCommand('createUser', { email });
  await renderApp();
  const code = await requestCode();

  await userEvent.type(screen.getByLabelText('Code'), code);

  expect(await screen.findByRole('button', { name: 'Pause Burst' })).toBeOnTheScreen();
});

test('extracts the code from a pasted line of the email', async () => {
  await renderApp();
  const code = await requestCode();

  await pasteCode(`Enter ${code.slice(0, 3)} ${code.slice(3)} in the app. It works for 10 minutes.`);

  expect(await screen.findByRole('heading', { name: 'Make it yours' })).toBeOnTheScreen();
});

test('rejects a malformed address', async () => {
  await renderApp();

  await submitEmail('mika@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('reports an unreachable server', async () => {
  const { device } = await renderApp();
  await setDeviceStatus(device, { isOnline: false });

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent("Can't sign in right now, retry");
});

test('reports a wrong code', async () => {
  await renderApp();

  await submitWrongCode(await requestCode());

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('reports the attempt limit after five wrong codes', async () => {
  await renderApp();
  const code = await requestCode();

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await submitWrongCode(code);

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many wrong codes/);
});

test('reports a suspended account', async () => {
  await runServerCommand('createUser', { email, suspendedAt: new Date() });
  await renderApp();

  await pasteCode(await requestCode());

  expect(await screen.findByRole('alert')).toHaveTextContent(/suspended/);
});

test('keeps the code for a retry after a network error', async () => {
  const { device } = await renderApp();
  const code = await requestCode();
  await setDeviceStatus(device, { isOnline: false });
  await pasteCode(code);
  await screen.findByRole('alert');

  await setDeviceStatus(device, { isOnline: true });
  await pressControl('Sign in');

  expect(await screen.findByRole('heading', { name: 'Make it yours' })).toBeOnTheScreen();
});

test('signs in with a resent code after the first one expired', async () => {
  await renderApp();
  await requestCode();
  await runServerCommand('advanceTime', { minutes: 11 });

  await pressControl('Send a new code');
  await screen.findByText(/New code sent/);
  await pasteCode(await runServerCommand('getLatestCode', email));

  expect(await screen.findByRole('heading', { name: 'Make it yours' })).toBeOnTheScreen();
});

test('accepts the last code when the address is rate-limited', async () => {
  await exhaustHourlyCodes();
  await renderApp();
  await submitEmail();
  await screen.findByText(/reached the limit/);

  await pressControl('I already have a code');
  await screen.findByLabelText('Code');
  await pasteCode(await runServerCommand('getLatestCode', email));

  expect(await screen.findByRole('heading', { name: 'Make it yours' })).toBeOnTheScreen();
});

test('keeps the address when the user goes back from the code', async () => {
  await renderApp();
  await requestCode();

  await pressControl('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

describe('social sign-in', () => {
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
    await userEvent.paste(
      await screen.findByLabelText('Code'),
      await runServerCommand('getLatestCode', email),
    );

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
});
