import { fireEventAsync, screen } from '@testing-library/react-native';

export function pressButton(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}
