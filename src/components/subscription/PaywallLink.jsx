import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';

/** A secondary action below the paywall's button. */
export default function PaywallLink({ label, ...touchableProps }) {
  return (
    <Touchable style={styles.link} {...touchableProps}>
      <Typography
        variant="secondaryStrong"
        color="primary"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
  },
});
