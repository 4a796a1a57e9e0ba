import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeEvent } from '../../content/chart';
import { radii, spacing, useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import Typography from '../common/Typography';

const BADGE_SIZE = 18;

/** What each numbered marker on the chart stands for. */
export default function MarkerKey({ markers }) {
  const { colors } = useTheme();
  const minWidth = BADGE_SIZE * useWindowDimensions().fontScale;

  const renderEvent = (event, index, number) => (
    <View key={`${number}-${index}`} accessible style={styles.row}>
      <Typography
        variant="captionStrong"
        align="center"
        style={[
          styles.number,
          { minWidth, backgroundColor: colors.outlineVariant },
        ]}
      >
        {number}
      </Typography>
      <View style={styles.text}>
        <Typography variant="caption" style={styles.name}>
          {describeEvent(event)}
        </Typography>
        <Typography variant="caption" color="onSurfaceVariant">
          {formatDate(event.localDate, 'shortDayMonthYear')}
        </Typography>
      </View>
    </View>
  );

  return (
    <View style={[styles.key, { borderColor: colors.outlineVariant }]}>
      {markers.flatMap(({ number, events }) =>
        events.map((event, index) => renderEvent(event, index, number)),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  number: {
    overflow: 'hidden',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: 1,
  },
  name: { flexShrink: 1 },
});
