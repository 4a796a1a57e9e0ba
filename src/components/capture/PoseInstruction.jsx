import { Image, Pressable, StyleSheet } from 'react-native';
import { POSE_INSTRUCTIONS } from '../../content/capture';
import { EXAMPLE_PHOTOS } from '../../content/examplePhotos';
import { spacing } from '../../theme';
import Typography from '../common/Typography';

/** An example photo and a sentence, for a zone that has no earlier photo to line up with. */
export default function PoseInstruction({ zone, onPress }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.row}
    >
      <Image source={EXAMPLE_PHOTOS[zone]} style={styles.example} />
      <Typography
        variant="secondary"
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {POSE_INSTRUCTIONS[zone].detail}
      </Typography>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  example: { width: 42, height: 56, borderRadius: spacing.sm },
  text: { flex: 1 },
});
