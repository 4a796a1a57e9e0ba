import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

/** A scroll view that draws a divider along its top edge while content is hidden above it. */
export default function ScrollArea({ onScroll, ...scrollViewProps }) {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const borderColor = isScrolled ? colors.outlineVariant : colors.transparent;

  function handleScroll(event) {
    setIsScrolled(event.nativeEvent.contentOffset.y > 0);
    onScroll?.(event);
  }

  return (
    <View style={[styles.area, { borderColor }]}>
      <ScrollView
        scrollEventThrottle={16}
        {...scrollViewProps}
        onScroll={handleScroll}
      />
    </View>
  );
}

/** For a list's `renderScrollComponent`. */
export const renderScrollArea = props => <ScrollArea {...props} />;

const styles = StyleSheet.create({
  area: { flex: 1, borderTopWidth: 1 },
});
