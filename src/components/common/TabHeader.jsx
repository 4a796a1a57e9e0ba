import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import Typography from './Typography';

/** The large title of a tab, with an optional `caption` above it and an action beside it. */
export default function TabHeader({ title, caption, trailing }) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {Boolean(caption) && (
          <Typography
            variant="secondary"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
          >
            {caption}
          </Typography>
        )}
        <Typography role="heading" variant="title" color="primary">
          {title}
        </Typography>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  text: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
});
