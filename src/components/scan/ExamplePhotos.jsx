import { Image, StyleSheet, View } from 'react-native';
import { EXAMPLE_PHOTOS } from '../../content/examplePhotos';
import { ZONE_LABELS } from '../../content/labels';
import { ZONES } from '../../domain/zones';
import { PHOTO_ASPECT_RATIO, radii, spacing } from '../../theme';
import Typography from '../common/Typography';

/** An example of each zone's photo, in capture order. */
export default function ExamplePhotos({ labelColor = 'onSurface' }) {
  return (
    <View style={styles.row}>
      {ZONES.map(zone => (
        <View key={zone} style={styles.column}>
          <View style={styles.frame}>
            <Image source={EXAMPLE_PHOTOS[zone]} style={styles.image} />
          </View>
          <Typography
            variant="secondaryStrong"
            color={labelColor}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {ZONE_LABELS[zone]}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.photo,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
