import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  describeScanContext,
  describeScores,
} from '../../content/photoHistory';
import { ZONES } from '../../domain/zones';
import { selectToday } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { formatDateInContext } from '../../utils/format';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';
import StoredPhoto from '../photos/StoredPhoto';

/** A scan's date and three scores, which wrap below the date when space is short. Opens its result. */
function ScanRow({ scan }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const date = formatDateInContext(scan.localDate, today, 'shortDayMonth');
  const context = describeScanContext(scan);

  return (
    <Touchable
      aria-label={[date, context, describeScores(scan)].join(', ')}
      onPress={() => navigation.navigate('Result', { scanId: scan.id })}
      style={styles.row}
    >
      <StoredPhoto photo={scan.photos.crown} style={styles.thumbnail} />
      <View style={styles.details}>
        <View style={styles.text}>
          <Typography variant="bodyStrong">{date}</Typography>
          <Typography
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={1}
          >
            {context}
          </Typography>
        </View>
        <View style={styles.scores}>
          {ZONES.map(zone => (
            <Typography
              key={zone}
              variant="bodyStrong"
              color={zone}
              align="right"
              style={styles.score}
            >
              {scan.results[zone].score}
            </Typography>
          ))}
        </View>
      </View>
      <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
    </Touchable>
  );
}

export default memo(ScanRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  thumbnail: { width: 44, height: 44, marginRight: spacing.xs },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // With flexShrink, Yoga would ignore flexBasis and the scores would never wrap.
  text: { flexGrow: 1, flexBasis: '50%' },
  scores: { flexDirection: 'row', gap: spacing.sm },
  score: { minWidth: 20, fontVariant: ['tabular-nums'] },
});
