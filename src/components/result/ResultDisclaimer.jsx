import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import Typography from '../common/Typography';

/** The disclaimer that stays in view below a result, as a `Screen` footer. */
export default function ResultDisclaimer() {
  const { colors } = useTheme();

  return (
    <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        Scores are estimates from photos, for your information. Whorl is not a
        medical device.
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins put the border on the edge of the scrolling content.
  footer: {
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.gutter,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxl,
    borderTopWidth: 1,
  },
});
