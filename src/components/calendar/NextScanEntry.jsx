import { useStartScan } from '../../hooks/useStartScan';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** Announces the next scan on its date, and starts it once it is due. */
export default function NextScanEntry({ isDue }) {
  const startScan = useStartScan();

  return (
    <RowGroup>
      <ListRow
        icon="camera-outline"
        title={isDue ? 'Your scan is due' : 'Your next scan'}
        subtitle="Three photos, about a minute"
        onPress={isDue ? startScan : undefined}
      />
    </RowGroup>
  );
}
