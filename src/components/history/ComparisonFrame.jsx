import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/format';
import Tag from '../common/Tag';
import ZoomableView from '../photos/ZoomableView';

/** A zoomable photo frame, with the dates of `entries` fixed along its lower edge. */
export default function ComparisonFrame({ entries, zoom, style, children }) {
  return (
    <View style={style}>
      <ZoomableView zoom={zoom} style={styles.photo}>
        {children}
      </ZoomableView>
      <View style={styles.dates}>
        {entries.map(({ id, localDate }) => (
          <Tag
            key={id}
            tone="photo"
            label={formatDate(localDate, 'shortDayMonthYear')}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.card },
  dates: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
