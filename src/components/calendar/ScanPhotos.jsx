import { StyleSheet, View } from 'react-native';
import { ZONE_LABELS } from '../../content/labels';
import { ZONES } from '../../domain/zones';
import { radii, spacing, useTheme } from '../../theme';
import Icon from '../common/Icon';
import StoredPhoto from '../photos/StoredPhoto';

/** `Crown 56`, or `Crown` for a scan without scores. */
export function describeZone(scan, zone) {
  const label = ZONE_LABELS[zone];
  return scan.results ? `${label} ${scan.results[zone].score}` : label;
}

/** A scan's three thumbnails, with an outline for a photo that is not taken yet. */
export default function ScanPhotos({ scan }) {
  const { colors } = useTheme();
  const outline = { borderColor: colors.outline };

  return (
    <View style={styles.row}>
      {ZONES.map(zone => (
        <View key={zone} style={styles.column}>
          {scan.photos[zone] ? (
            <StoredPhoto
              photo={scan.photos[zone]}
              caption={describeZone(scan, zone)}
              style={styles.photo}
            />
          ) : (
            <View style={[styles.photo, styles.placeholder, outline]}>
              <Icon name="camera-outline" color="onSurfaceVariant" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  photo: { aspectRatio: 0.88 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.photo,
  },
});
