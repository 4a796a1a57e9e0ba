import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Typography from './Typography';

/** The heading above a card, with an optional `detail` at the end of its line. */
export default function SectionHeader({ title, detail }) {
  return (
    <View style={styles.header}>
      <Typography role="heading" variant="subheading" style={styles.title}>
        {title}
      </Typography>
      {Boolean(detail) && (
        <Typography variant="secondary" color="onSurfaceVariant">
          {detail}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  title: { flexShrink: 1 },
});
