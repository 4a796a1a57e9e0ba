import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EXAMPLE_PHOTOS } from '../../content/examplePhotos';
import {
  PHOTO_ASPECT_RATIO,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import Typography from '../common/Typography';
import WhorlMark from '../common/WhorlMark';

const FRAME_WIDTH = 3;

/** The logo over three fanned example photos. */
export default function WelcomeHero() {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const frame = [styles.frame, { backgroundColor: colors.onHero }];

  return (
    <View style={[styles.hero, { backgroundColor: colors.hero, paddingTop }]}>
      <View style={styles.logo}>
        <WhorlMark size={38} color="heroAccent" />
        <Typography variant="title" color="onHero" maxFontSizeMultiplier={1}>
          Whorl
        </Typography>
      </View>
      <View
        accessible
        role="img"
        aria-label="Example photos of a hairline, a crown and a temple"
        style={styles.photos}
      >
        <WhorlMark
          size={760}
          color="heroPattern"
          strokeWidth={2.6}
          style={styles.pattern}
        />
        <View style={[frame, styles.leftFrame]}>
          <Image source={EXAMPLE_PHOTOS.hairline} style={styles.image} />
        </View>
        <View style={[frame, styles.rightFrame]}>
          <Image source={EXAMPLE_PHOTOS.temples} style={styles.image} />
        </View>
        <View style={frame}>
          <Image source={EXAMPLE_PHOTOS.crown} style={styles.image} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
  pattern: { position: 'absolute' },
  logo: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxHeight: 90,
  },
  photos: {
    flexGrow: 4,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 116,
    maxHeight: 260,
  },
  frame: {
    position: 'absolute',
    height: '80%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    padding: FRAME_WIDTH,
    borderRadius: radii.hero,
    boxShadow: shadows.raised,
  },
  leftFrame: {
    transform: [
      { translateX: '-62%' },
      { translateY: '6%' },
      { rotate: '-8deg' },
      { scale: 0.82 },
    ],
  },
  rightFrame: {
    transform: [
      { translateX: '62%' },
      { translateY: '6%' },
      { rotate: '8deg' },
      { scale: 0.82 },
    ],
  },
  image: {
    width: '100%',
    height: '100%',
    borderRadius: radii.hero - FRAME_WIDTH,
  },
});
