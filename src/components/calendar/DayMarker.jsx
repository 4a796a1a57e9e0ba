import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import Icon from '../common/Icon';

export const DAY_MARKER_SIZE = 13;

const DOT_SIZE = 7;
const DEFAULT_COLORS = { scan: 'crown', routine: 'primary' };

/** The dot of a date with a scan, or the check of a date whose routine is done. */
export default function DayMarker({
  variant,
  color = DEFAULT_COLORS[variant],
}) {
  const { colors } = useTheme();

  if (variant === 'routine') {
    return <Icon name="check-bold" size={DAY_MARKER_SIZE} color={color} />;
  }
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
