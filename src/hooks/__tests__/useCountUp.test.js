import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCountUp } from '../useCountUp';

jest.mock('react-native-reanimated', () => ({
  Easing: jest.requireActual('react-native-reanimated').Easing,
  useReducedMotion: jest.fn(),
}));
jest.useFakeTimers();

function renderCountUp({ isMotionReduced }) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  return renderHook(() => useCountUp(63)).result;
}

test('starts at 0', () => {
  expect(renderCountUp({ isMotionReduced: false }).current).toBe(0);
});

test('ends at the target', () => {
  const result = renderCountUp({ isMotionReduced: false });

  act(() => jest.advanceTimersByTime(2000));

  expect(result.current).toBe(63);
});

test('starts at the target under reduced motion', () => {
  expect(renderCountUp({ isMotionReduced: true }).current).toBe(63);
});
