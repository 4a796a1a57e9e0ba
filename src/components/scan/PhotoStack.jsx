import { StyleSheet, View } from 'react-native';
import { ZONES } from '../../domain/zones';
import { PHOTO_ASPECT_RATIO, radii, shadows, useTheme } from '../../theme';
import StoredPhoto from '../photos/StoredPhoto';

/** A scan's photos, with `frontZone` in front of the other two and `children` over it. */
export default function PhotoStack({ photos, frontZone, children }) {
  const { colors } = useTheme();
  const [leftZone, rightZone] = ZONES.filter(zone => zone !== frontZone);
  const photoStyle = [styles.photo, { borderColor: colors.surface }];

  return (
    <View aria-hidden style={styles.stack}>
      <StoredPhoto
        photo={photos[leftZone]}
        style={[photoStyle, styles.back, styles.left]}
      />
      <StoredPhoto
        photo={photos[rightZone]}
        style={[photoStyle, styles.back, styles.right]}
      />
      <StoredPhoto
        photo={photos[frontZone]}
        variant="full"
        style={[photoStyle, styles.front]}
      >
        {children}
      </StoredPhoto>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center' },
  photo: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderWidth: 3,
    borderRadius: radii.hero,
  },
  front: { width: '50%', boxShadow: shadows.raised },
  back: { position: 'absolute', top: '16%', width: '37%' },
  left: { left: '4%', transform: [{ rotate: '-8deg' }] },
  right: { right: '4%', transform: [{ rotate: '8deg' }] },
});
