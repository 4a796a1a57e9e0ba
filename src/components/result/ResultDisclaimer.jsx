import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Typography from '../common/Typography';

/** The disclaimer that stays in view below a result, as a `Screen` footer. */
export default function ResultDisclaimer() {
  return (
    <Typography
      variant="caption"
      color="onSurfaceVariant"
      align="center"
      maxFontSizeMultiplier={1.3}
      style={styles.text}
    >
      Scores are estimates from photos, for your information. Whorl is not a
      medical device.
    </Typography>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.md },
});
