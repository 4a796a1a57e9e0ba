import clamp from 'lodash/clamp';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { describeSource } from '../../content/photoHistory';
import { countDaysBetween } from '../../domain/dates';
import { PHOTO_ASPECT_RATIO, radii, spacing, useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';
import StoredPhoto from '../photos/StoredPhoto';

const DAYS_PER_YEAR = 365;
const ITEM_WIDTH = 70;
const RING_INSET = 4;
const EDGE_PADDING = spacing.gutter - RING_INSET;

function getItemLayout(_entries, index) {
  return {
    index,
    length: ITEM_WIDTH,
    offset: EDGE_PADDING + index * ITEM_WIDTH,
  };
}

/** A row of dated thumbnails that keeps `activeEntry` in view. `pairedEntry` is marked too. */
export default function PhotoStrip({
  entries,
  activeEntry,
  pairedEntry,
  onSelect,
}) {
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const activeIndex = entries.indexOf(activeEntry);
  const visibleCount = Math.floor(width / ITEM_WIDTH);
  const [initialIndex] = useState(
    clamp(
      activeIndex - Math.floor(visibleCount / 2),
      0,
      Math.max(entries.length - visibleCount, 0),
    ),
  );

  const spanDays = countDaysBetween(
    entries[0].localDate,
    entries.at(-1).localDate,
  );
  const dateStyles =
    spanDays < DAYS_PER_YEAR ? ['shortDayMonth'] : ['shortDayMonth', 'year'];

  useEffect(() => {
    listRef.current.scrollToOffset({
      offset: Math.max(
        EDGE_PADDING + (activeIndex + 0.5) * ITEM_WIDTH - width / 2,
        0,
      ),
      animated: !isMotionReduced,
    });
  }, [activeIndex, isMotionReduced, width]);

  function renderEntry({ item: entry }) {
    const isSelected = entry === activeEntry || entry === pairedEntry;
    const ringColor = entry === activeEntry ? colors.primary : colors.outline;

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
          {dateStyles
            .map(style => formatDate(entry.localDate, style))
            .join('\n')}
        </Typography>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={entries}
      renderItem={renderEntry}
      getItemLayout={getItemLayout}
      initialScrollIndex={initialIndex}
      initialNumToRender={visibleCount + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: EDGE_PADDING },
  item: { width: ITEM_WIDTH, gap: 2 },
  ring: {
    padding: RING_INSET / 2,
    borderWidth: RING_INSET / 2,
    borderRadius: radii.photo + RING_INSET,
  },
  thumbnail: { aspectRatio: PHOTO_ASPECT_RATIO },
  dimmed: { opacity: 0.55 },
});
