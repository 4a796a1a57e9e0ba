import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { alignPhotos } from '../../domain/history/photoAlignment';
import { findEntryPair } from '../../domain/history/photoHistory';
import { PHOTO_ASPECT_RATIO, spacing } from '../../theme';
import PillButton from '../common/PillButton';
import SegmentedControl from '../common/SegmentedControl';
import Typography from '../common/Typography';
import FadingPhotos from './FadingPhotos';
import PhotoStrip from './PhotoStrip';
import ScoreComparison from './ScoreComparison';
import SideBySidePhotos from './SideBySidePhotos';

const MODE_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'fade', label: 'Fade' },
];
const SIDE_LABELS = ['Before', 'After'];

/** Two of `entries` and their picker. A picked photo replaces the active one of the two. */
export default function Comparison({ entries, initialIds }) {
  const [mode, setMode] = useState('sideBySide');
  const [ids, setIds] = useState(initialIds);
  const [activeEntry, pairedEntry] = findEntryPair(entries, ids);
  const orderedEntries = entries.filter(
    entry => entry === activeEntry || entry === pairedEntry,
  );
  const Photos = mode === 'fade' ? FadingPhotos : SideBySidePhotos;

  function activateEntry(entry) {
    setIds([entry.id, entry === pairedEntry ? activeEntry.id : pairedEntry.id]);
  }

  return (
    <>
      <Photos
        entries={orderedEntries}
        rectangles={alignPhotos(orderedEntries, PHOTO_ASPECT_RATIO)}
      />
      <ScoreComparison entries={orderedEntries} />
      <SegmentedControl
        label="View"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <View style={styles.pickerHeader}>
        <Typography role="heading" variant="subheading">
          Pick two photos
        </Typography>
        <View
          role="radiogroup"
          aria-label="Photo to change"
          style={styles.sides}
        >
          {orderedEntries.map((entry, index) => {
            const isActive = entry === activeEntry;
            return (
              <PillButton
                key={SIDE_LABELS[index]}
                role="radio"
                aria-checked={isActive}
                label={SIDE_LABELS[index]}
                icon={isActive ? 'radiobox-marked' : 'radiobox-blank'}
                color={isActive ? 'primary' : 'onSurfaceVariant'}
                onPress={() => activateEntry(entry)}
              />
            );
          })}
        </View>
      </View>
      <PhotoStrip
        entries={entries}
        activeEntry={activeEntry}
        pairedEntry={pairedEntry}
        onSelect={activateEntry}
      />
      <Typography variant="caption" color="onSurfaceVariant" align="center">
        Pinch or double-tap the large photos to zoom.
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  pickerHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
  sides: { flexDirection: 'row', gap: spacing.xs },
});
