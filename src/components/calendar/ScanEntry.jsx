import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { describeScores, describeSource } from '../../content/photoHistory';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import ScanPhotos from './ScanPhotos';

const UNFINISHED_ROWS = {
  capturing: {
    icon: 'camera-outline',
    title: 'Unfinished scan',
    subtitle: 'Not every photo is taken yet',
  },
  pending: {
    icon: 'cloud-upload-outline',
    title: 'Waiting to send',
    subtitle: 'Your photos are saved on this phone',
  },
  analysing: {
    icon: 'progress-clock',
    title: 'Being scored',
    subtitle: 'Your scores are on their way',
  },
  failed: {
    icon: 'alert-outline',
    tone: 'warning',
    title: 'Not scored yet',
    subtitle: 'Open this scan to see what to do',
  },
};

function getRowProps(scan) {
  if (scan.status !== 'complete') {
    return UNFINISHED_ROWS[scan.status];
  }
  return { title: `${describeSource(scan)} scan`, subtitle: scan.note };
}

/** A scan's photos with its scores or status. Pressing it opens the scan. */
function ScanEntry({ scan }) {
  const navigation = useNavigation();
  const rowProps = getRowProps(scan);
  const routeName = scan.status === 'complete' ? 'Result' : 'Analysing';
  const details = scan.results ? describeScores(scan) : rowProps.subtitle;

  return (
    <Card
      aria-label={`${rowProps.title}, ${details}`}
      onPress={() => navigation.navigate(routeName, { scanId: scan.id })}
      style={styles.card}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
        }
        style={styles.row}
      />
      <ScanPhotos scan={scan} />
    </Card>
  );
}

export default memo(ScanEntry);

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 10 },
  row: { minHeight: 0 },
});
