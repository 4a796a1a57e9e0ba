import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the control with `role` and accessible `name`, and waits for its handler. */
export function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}
