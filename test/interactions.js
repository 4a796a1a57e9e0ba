import { act, fireEventAsync, screen } from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', { name });

export const getCheckbox = name => screen.getByRole('checkbox', { name });

/** Presses the control with `role` and accessible `name`, and waits for its handler. */
export function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

export const pressButton = name => pressControl('button', name);

export function enterText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Requires fake timers. */
export function advanceTimers(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
