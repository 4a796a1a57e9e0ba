import clamp from 'lodash/clamp';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { countDaysBetween } from '../../domain/dates';
import { spacing } from '../../theme';
import PhotoStripItem, { ITEM_WIDTH, RING_INSET } from './PhotoStripItem';

const DAYS_PER_YEAR = 365;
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

  useEffect(() => {
    listRef.current.scrollToOffset({
      offset: Math.max(
        EDGE_PADDING + (activeIndex + 0.5) * ITEM_WIDTH - width / 2,
        0,
      ),
      animated: !isMotionReduced,
    });
  }, [activeIndex, isMotionReduced, width]);

  const renderEntry = ({ item: entry }) => (
    <PhotoStripItem
      entry={entry}
      isActive={entry === activeEntry}
      isPaired={entry === pairedEntry}
      hasYear={spanDays >= DAYS_PER_YEAR}
      onSelect={onSelect}
    />
  );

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
});
