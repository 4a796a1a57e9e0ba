import { StyleSheet, View } from 'react-native';
import { ZONE_LABELS } from '../../content/labels';
import { ZONES } from '../../domain/zones';
import { radii, spacing, useTheme } from '../../theme';
import Icon from '../common/Icon';
import Typography from '../common/Typography';
import StoredPhoto from '../photos/StoredPhoto';

const MAX_FONT_SCALE = 1.4;

/** A scan's three thumbnails and any scores, with an outline for a photo that is not taken yet. */
export default function ScanPhotos({ scan }) {
  const { colors } = useTheme();
  const outline = { borderColor: colors.outline };

  return (
    <View style={styles.row}>
      {ZONES.map(zone => (
        <View key={zone} style={styles.column}>
          {scan.photos[zone] ? (
            <StoredPhoto photo={scan.photos[zone]} style={styles.photo} />
          ) : (
            <View style={[styles.photo, styles.placeholder, outline]}>
              <Icon name="camera-outline" color="onSurfaceVariant" />
            </View>
          )}
          <View style={styles.caption}>
            <Typography
              variant="caption"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {ZONE_LABELS[zone]}
            </Typography>
            {scan.results && (
              <Typography
                variant="subheading"
                color={zone}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {scan.results[zone].score}
              </Typography>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  photo: { aspectRatio: 0.9 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.photo,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
