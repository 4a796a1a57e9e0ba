import { StyleSheet, View } from 'react-native';
import { tones, useTheme } from '../../theme';
import Icon from './Icon';

const BADGE_SIZE = 40;

/** An icon on a tinted disc. */
export default function IconBadge({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const { color, containerColor } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[containerColor] }]}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
  },
});
