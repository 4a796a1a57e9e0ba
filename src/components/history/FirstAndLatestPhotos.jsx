import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../domain/dates';
import { PHOTO_ASPECT_RATIO, spacing } from '../../theme';
import { formatDate } from '../../utils/format';
import Touchable from '../common/Touchable';
import StoredPhoto from '../photos/StoredPhoto';

// The shortest date style that tells the two photos apart.
const CAPTION_STYLES = [
  { maxSpanDays: 60, dateStyle: 'shortDayMonth' },
  { maxSpanDays: 330, dateStyle: 'shortMonth' },
  { maxSpanDays: Infinity, dateStyle: 'year' },
];

/** Thumbnails of the first and last of `scans`, as one button. A single scan is only a photo. */
export default function FirstAndLatestPhotos({
  variant,
  scans,
  zone,
  onPress,
}) {
  const [firstScan, latestScan] = [scans[0], scans.at(-1)];
  const spanDays = countDaysBetween(firstScan.localDate, latestScan.localDate);
  const { dateStyle } = CAPTION_STYLES.find(
    style => spanDays <= style.maxSpanDays,
  );

  const renderPhoto = scan => (
    <StoredPhoto
      photo={scan.photos[zone]}
      caption={formatDate(scan.localDate, dateStyle)}
      style={styles[variant]}
    />
  );

  if (scans.length === 1) {
    return (
      <View aria-hidden style={styles.photos}>
        {renderPhoto(firstScan)}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`First and latest ${zone} photos`}
      onPress={onPress}
      style={styles.photos}
    >
      {renderPhoto(firstScan)}
      {renderPhoto(latestScan)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.xs },
  small: { width: 70, aspectRatio: PHOTO_ASPECT_RATIO },
  large: { flex: 1, maxWidth: '50%', aspectRatio: 1 },
});
