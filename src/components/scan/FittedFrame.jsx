import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { radii, useTheme } from '../../theme';

/** The largest rounded box of `aspectRatio` that fits the remaining space. */
export default function FittedFrame({ aspectRatio, children }) {
  const { colors } = useTheme();
  const [area, handleLayout] = useLayoutSize();
  const width = area ? Math.min(area.width, area.height * aspectRatio) : 0;

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View
        style={[
          styles.frame,
          {
            width,
            height: width / aspectRatio,
            backgroundColor: colors.surface,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: radii.hero },
});
