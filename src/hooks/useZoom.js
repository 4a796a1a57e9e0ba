import { useSharedValue } from 'react-native-reanimated';

/** The scale and offset of a `ZoomableView`. Views that share one zoom together. */
export function useZoom() {
  return {
    scale: useSharedValue(1),
    offsetX: useSharedValue(0),
    offsetY: useSharedValue(0),
  };
}
