import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../../theme';
import Touchable from './Touchable';

const CONTAINER_COLORS = {
  surface: 'surface',
  tinted: 'primaryContainer',
  hero: 'hero',
};

/** A rounded container. With `onPress`, the whole card is a button. */
export default function Card({
  variant = 'surface',
  style,
  ...containerProps
}) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const backgroundColor = colors[CONTAINER_COLORS[variant]];

  return (
    <Container
      style={[styles.card, styles[variant], { backgroundColor }, style]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  surface: { boxShadow: shadows.card },
  hero: { borderRadius: radii.hero },
});
