import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSource } from '../../content/photoHistory';
import { PHOTO_ASPECT_RATIO, radii, useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';
import StoredPhoto from '../photos/StoredPhoto';

export const ITEM_WIDTH = 70;
export const RING_INSET = 4;

/** A dated thumbnail, with a ring when it is the active or the paired entry. */
function PhotoStripItem({ entry, isActive, isPaired, hasYear, onSelect }) {
  const { colors } = useTheme();
  const isSelected = isActive || isPaired;
  const ringColor = isActive ? colors.primary : colors.outline;
  const dateStyles = hasYear ? ['shortDayMonth', 'year'] : ['shortDayMonth'];

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatDate(entry.localDate, 'dayMonthYear')}, ${describeSource(entry.scan)}`}
      onPress={() => onSelect(entry)}
      style={styles.item}
    >
      <View
        style={[
          styles.ring,
          { borderColor: isSelected ? ringColor : colors.transparent },
        ]}
      >
        <StoredPhoto
          photo={entry.photo}
          style={[styles.thumbnail, !isSelected && styles.dimmed]}
        />
      </View>
      <Typography
        variant="caption"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {dateStyles.map(style => formatDate(entry.localDate, style)).join('\n')}
      </Typography>
    </Touchable>
  );
}

export default memo(PhotoStripItem);

const styles = StyleSheet.create({
  item: { width: ITEM_WIDTH, gap: 2 },
  ring: {
    padding: RING_INSET / 2,
    borderWidth: RING_INSET / 2,
    borderRadius: radii.photo + RING_INSET,
  },
  thumbnail: { aspectRatio: PHOTO_ASPECT_RATIO },
  dimmed: { opacity: 0.55 },
});
