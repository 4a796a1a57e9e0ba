import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ZONES } from '../../domain/zones';
import { spacing } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import ScanPhotos, { describeZone } from './ScanPhotos';

const UNFINISHED_ROWS = {
  capturing: {
    icon: 'camera-outline',
    title: 'Unfinished scan',
    subtitle: 'Some photos are still to take',
  },
  pending: {
    icon: 'cloud-upload-outline',
    title: 'Waiting to be sent',
    subtitle: 'Your photos are saved on this phone',
  },
  analysing: {
    icon: 'progress-clock',
    title: 'Being analysed',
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
  const title = scan.isBaseline ? 'Baseline' : `Week ${scan.weekNumber}`;
  return { title: `${title} scan`, subtitle: scan.note };
}

/** A scan's photos with its scores or status. Pressing it opens the scan. */
export default function ScanEntry({ scan }) {
  const navigation = useNavigation();
  const rowProps = getRowProps(scan);
  const routeName = scan.status === 'complete' ? 'Result' : 'Analysing';
  const details = scan.results
    ? ZONES.map(zone => describeZone(scan, zone))
    : [rowProps.subtitle];

  return (
    <Card
      aria-label={[rowProps.title, ...details].join(', ')}
      onPress={() => navigation.navigate(routeName, { scanId: scan.id })}
      style={styles.card}
    >
      <ScanPhotos scan={scan} />
      <ListRow
        {...rowProps}
        trailing={
          <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
        }
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingBottom: 0 },
  row: { minHeight: 0, paddingHorizontal: spacing.sm },
});
