import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useZoom } from '../../hooks/useZoom';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom, and drag to pan. `style` sets the size that the children fill. */
export default function ZoomableView({ zoom, style, children }) {
  const ownZoom = useZoom();
  const { scale, offsetX, offsetY } = zoom ?? ownZoom;
  const [size, handleLayout] = useLayoutSize();
  const halfWidth = (size?.width ?? 0) / 2;
  const halfHeight = (size?.height ?? 0) / 2;

  function setOffset(x, y) {
    'worklet';
    const overflow = scale.value - 1;
    offsetX.value = clamp(x, -overflow * halfWidth, overflow * halfWidth);
    offsetY.value = clamp(y, -overflow * halfHeight, overflow * halfHeight);
  }

  const pinch = usePinchGesture({
    testID: 'zoom-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.value;
      scale.value = nextScale;
      // Keeps the content under the fingers still.
      setOffset(
        offsetX.value * ratio + (focalX - halfWidth) * (1 - ratio),
        offsetY.value * ratio + (focalY - halfHeight) * (1 - ratio),
      );
    },
  });
  const pan = usePanGesture({
    testID: 'zoom-pan',
    // Until the content is zoomed, a drag belongs to the surrounding scroll view or pager.
    enabled: useDerivedValue(() => scale.value > 1),
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setOffset(offsetX.value + changeX, offsetY.value + changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.value = withTiming(nextScale);
      offsetX.value = withTiming((x - halfWidth) * (1 - nextScale));
      offsetY.value = withTiming((y - halfHeight) * (1 - nextScale));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View
            testID="zoomed-content"
            style={[styles.fill, zoomStyle]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
});
