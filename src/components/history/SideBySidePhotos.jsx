import { StyleSheet, View } from 'react-native';
import { useZoom } from '../../hooks/useZoom';
import AlignedPhoto from './AlignedPhoto';
import ComparisonFrame from './ComparisonFrame';

/** Two photos next to each other that zoom and pan together. */
export default function SideBySidePhotos({ entries, rectangles }) {
  const zoom = useZoom();

  return (
    <View style={styles.row}>
      {entries.map((entry, index) => (
        <ComparisonFrame
          key={index}
          entries={[entry]}
          zoom={zoom}
          style={styles.frame}
        >
          <AlignedPhoto entry={entry} rectangle={rectangles?.[index]} />
        </ComparisonFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  frame: { flex: 1 },
});
