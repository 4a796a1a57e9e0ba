import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing, useTheme } from '../../theme';
import ScrollArea from './ScrollArea';

/**
 * A screen's frame: safe areas, keyboard avoidance, and a fixed `header` and
 * `footer` around scrolling content. With `isScrollable={false}` the children
 * fill the remaining height and set their own gutter.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [viewportSize, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded separately, so they can differ by under 1.
  const isOverflowing =
    viewportSize !== null && contentHeight - viewportSize.height >= 1;
  const borderColor = isOverflowing
    ? colors.outlineVariant
    : colors.transparent;
  // The tab bar has a divider of its own.
  const hasDivider = Boolean(footer) || !isAboveTabBar;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeArea]}>
        {header}
        {isScrollable ? (
          <ScrollArea
            keyboardShouldPersistTaps="handled"
            onLayout={handleLayout}
            onContentSizeChange={(width, height) => setContentHeight(height)}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasDivider && <View style={[styles.divider, { borderColor }]} />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  divider: { borderTopWidth: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
