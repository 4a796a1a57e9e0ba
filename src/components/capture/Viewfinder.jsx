import { Image, Pressable, StyleSheet, View } from 'react-native';
import { POSE_INSTRUCTIONS } from '../../content/capture';
import { PHOTO_ASPECT_RATIO, radii, spacing, useTheme } from '../../theme';
import Banner from '../common/Banner';
import Typography from '../common/Typography';
import FittedFrame from '../scan/FittedFrame';
import CountdownBadge from './CountdownBadge';
import PoseGuide from './PoseGuide';

const FAILURE_MESSAGES = {
  captureFailed: 'The photo couldn’t be taken. Try again.',
  saveFailed:
    'The photo couldn’t be saved. Check that your phone has free space, then try again.',
};

/** The camera (`children`) or the `draft` photo, under the `overlay` and the pose guide. */
export default function Viewfinder({
  zone,
  draft,
  status,
  remainingSeconds,
  overlay,
  onPress,
  children,
}) {
  const { colors } = useTheme();
  const reviewHint = overlay ? 'Does it line up?' : 'Is it sharp and centred?';

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.area}
    >
      <FittedFrame aspectRatio={PHOTO_ASPECT_RATIO}>
        {children}
        {draft && (
          <Image
            accessible
            role="img"
            aria-label={`New ${zone} photo`}
            source={{ uri: draft.uri }}
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
        {overlay}
        <PoseGuide zone={zone} />
        {remainingSeconds > 0 && (
          <CountdownBadge remainingSeconds={remainingSeconds} />
        )}
        <View style={styles.footer}>
          {status in FAILURE_MESSAGES ? (
            <Banner tone="error" message={FAILURE_MESSAGES[status]} />
          ) : (
            <View
              aria-live="polite"
              collapsable={false}
              style={[styles.hint, { backgroundColor: colors.photoScrim }]}
            >
              <Typography
                variant="secondaryStrong"
                color="onPhoto"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {draft ? reviewHint : POSE_INSTRUCTIONS[zone].hint}
              </Typography>
            </View>
          )}
        </View>
      </FittedFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingHorizontal: spacing.md },
  footer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
