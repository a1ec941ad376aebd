import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the enabled control with this role and accessible name, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
