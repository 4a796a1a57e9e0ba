import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import Typography from '../common/Typography';

const BADGE_SIZE = 120;

/** The timer's remaining seconds, large enough to read at arm's length. */
export default function CountdownBadge({ remainingSeconds }) {
  const { colors } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        style={[
          styles.badge,
          { backgroundColor: colors.photoScrim, borderColor: colors.primary },
        ]}
      >
        <Typography
          role="timer"
          variant="display"
          color="onPhoto"
          maxFontSizeMultiplier={1}
          style={styles.number}
        >
          {remainingSeconds}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 3,
    borderRadius: BADGE_SIZE / 2,
  },
  number: { fontSize: 64, lineHeight: 76 },
});
