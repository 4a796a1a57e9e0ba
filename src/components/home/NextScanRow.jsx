import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { countDaysBetween } from '../../domain/dates';
import { useStartScan } from '../../hooks/useStartScan';
import { selectNextScanDate } from '../../store/selectors/scans';
import { selectToday } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/format';
import Button from '../common/Button';
import Typography from '../common/Typography';

const NEAR_DATE_LABELS = ['Due today', 'Tomorrow'];

/** The next scan date beside "Start scan", on the hero card. */
export default function NextScanRow() {
  const startScan = useStartScan();
  const today = useSelector(selectToday);
  const nextScanDate = useSelector(selectNextScanDate);
  const dateLabel =
    NEAR_DATE_LABELS[countDaysBetween(today, nextScanDate)] ??
    formatDate(nextScanDate, 'shortWeekdayDayMonth');

  return (
    <View style={styles.row}>
      <View accessible style={styles.date}>
        <Typography variant="secondary" color="onHeroVariant">
          Next scan
        </Typography>
        <Typography variant="bodyStrong" color="onHero">
          {dateLabel}
        </Typography>
      </View>
      <Button
        variant="accent"
        icon="camera-outline"
        label="Start scan"
        onPress={startScan}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  // The date takes the spare width; the button takes it only on a line of its own.
  date: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
