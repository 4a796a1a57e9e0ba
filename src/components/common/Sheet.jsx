import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../theme';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';
import Typography from './Typography';

const SLIDE_DISTANCE = 320;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/**
 * A bottom sheet that is open for as long as it is mounted. Pass
 * `isScrollable={false}` when the child is a virtualised list.
 */
export default function Sheet({
  title,
  onDismiss,
  isScrollable = true,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));

  useEffect(() => {
    offset.value = withTiming(0, SLIDE_TIMING);
  }, [offset]);

  return (
    <ModalLayer label={title} onDismiss={onDismiss} style={styles.layer}>
      <Animated.View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.outlineVariant,
            paddingBottom: insets.bottom,
          },
          position,
        ]}
      >
        <View style={styles.header}>
          <Typography role="heading" variant="heading" style={styles.title}>
            {title}
          </Typography>
          <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
