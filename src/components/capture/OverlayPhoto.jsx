import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';

/** An earlier photo of `zone` over the camera. `opacity` is a shared value. */
export default function OverlayPhoto({ photo, zone, opacity }) {
  const { files } = useServices();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Earlier ${zone} photo`}
      style={[StyleSheet.absoluteFill, opacityStyle]}
    >
      <Image
        source={{ uri: files.getUri(photo.path) }}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
