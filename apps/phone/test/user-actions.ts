import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is on screen and enabled. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}
