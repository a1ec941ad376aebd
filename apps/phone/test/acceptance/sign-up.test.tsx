import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../render-app.tsx';
import { runServerCommand } from '../test-server.ts';
import { pressControl } from '../user-actions.ts';

test('check 1: a new account finishes Profile setup, then sees Discover and 0 followers', async () => {
  await renderApp();

  await userEvent.paste(await screen.findByLabelText('Email'), 'mika@example.com');
  await pressControl('Email me a code');
  const codeField = await screen.findByLabelText('Code');
  await userEvent.paste(codeField, await runServerCommand('getLatestCode', 'mika@example.com'));
  await userEvent.paste(await screen.findByLabelText('Handle'), 'mika');
  await userEvent.paste(screen.getByLabelText('Display name'), 'Mika Orrel');
  await pressControl('Start listening');

  expect(await screen.findByText('No new songs yet')).toBeOnTheScreen();
  await pressControl('Profile', 'tab');
  expect(await screen.findByRole('button', { name: '0 followers' })).toBeOnTheScreen();
});
