import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ZONE_LABELS } from '../../content/labels';
import { PHOTO_ASPECT_RATIO, spacing, useTheme } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';
import TrendTag from '../common/TrendTag';
import Typography from '../common/Typography';
import StoredPhoto from '../photos/StoredPhoto';
import ScoreMeter from './ScoreMeter';

// Below this width, scaled with the text, the observations move under the photo.
const MIN_WIDTH_FOR_COLUMNS = 350;

function getReliabilityLabel({ isLessReliable, isDeltaLessReliable }) {
  if (isLessReliable) {
    return 'Less reliable photo';
  }
  return isDeltaLessReliable ? 'Last photo less reliable' : null;
}

/** One zone's photo, score, trend and observations. */
export default function ZoneResultCard({ scan, zone, onPhotoPress }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WIDTH_FOR_COLUMNS;
  const { score, delta, trend, observations } = scan.results[zone];
  const reliabilityLabel = getReliabilityLabel(scan.results[zone]);
  const observationText = (
    <Typography variant="secondary" color="onSurfaceVariant">
      {observations.join(' ')}
    </Typography>
  );

  return (
    <Card
      role="group"
      aria-label={`${ZONE_LABELS[zone]} result`}
      style={styles.card}
    >
      <View style={styles.row}>
        <Touchable aria-label={`View ${zone} photo`} onPress={onPhotoPress}>
          <StoredPhoto
            photo={scan.photos[zone]}
            style={[styles.photo, !hasColumns && styles.smallPhoto]}
          >
            <View
              style={[
                styles.expandBadge,
                { backgroundColor: colors.photoMask },
              ]}
            >
              <Icon name="arrow-expand" size={14} color="onPhoto" />
            </View>
          </StoredPhoto>
        </Touchable>
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Typography role="heading" variant="bodyStrong">
              {ZONE_LABELS[zone]}
            </Typography>
            {trend && <TrendTag trend={trend} delta={delta} />}
            {scan.isBaseline && <Tag icon="flag-outline" label="Baseline" />}
          </View>
          <ScoreMeter zone={zone} score={score} />
          {reliabilityLabel && (
            <Tag
              tone="warning"
              icon="alert-outline"
              label={reliabilityLabel}
              style={styles.reliability}
            />
          )}
          {hasColumns && observationText}
        </View>
      </View>
      {!hasColumns && observationText}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  photo: { width: 96, aspectRatio: PHOTO_ASPECT_RATIO },
  smallPhoto: { width: 66 },
  expandBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: 12,
  },
  details: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  reliability: { alignSelf: 'flex-start', marginBottom: 2 },
});
