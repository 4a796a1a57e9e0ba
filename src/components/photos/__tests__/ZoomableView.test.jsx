import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import ZoomableView from '../ZoomableView';

jest.useFakeTimers();

beforeEach(() => {
  render(<ZoomableView />, { wrapper: GestureHandlerRootView });
  fireEvent(screen.getByTestId('zoomed-content'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
});

function performGesture(testId, events) {
  act(() => {
    fireGestureHandler(getByGestureTestId(testId), events);
    jest.runOnlyPendingTimers();
  });
}

function pinchAtPoint(focalX, focalY, finalScale) {
  performGesture(
    'zoom-pinch',
    [1, 1, finalScale].map(scale => ({ scale, focalX, focalY })),
  );
}

const getTransform = () =>
  getAnimatedStyle(screen.getByTestId('zoomed-content')).transform;

test('zooms around the point between the fingers', () => {
  pinchAtPoint(100, 100, 2);

  expect(getTransform()).toEqual([
    { translateX: 50 },
    { translateY: 100 },
    { scale: 2 },
  ]);
});

test.each([
  [0.5, 1],
  [9, 5],
])('limits a pinch of %d to the scale %d', (pinchScale, scale) => {
  pinchAtPoint(150, 200, pinchScale);

  expect(getTransform()).toContainEqual({ scale });
});

test('pans no further than the edge of the content', () => {
  pinchAtPoint(150, 200, 2);

  performGesture(
    'zoom-pan',
    [0, 0, 900].map(translationX => ({ translationX })),
  );

  expect(getTransform()).toContainEqual({ translateX: 150 });
});
