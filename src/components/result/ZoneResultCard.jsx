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

// Below this width, scaled with the text, the details move under the photo.
const MIN_DETAILS_WIDTH = 140;

function getReliabilityLabel({ isLessReliable, isDeltaLessReliable }) {
  if (isLessReliable) {
    return 'Less reliable photo';
  }
  return isDeltaLessReliable ? 'Last photo less reliable' : null;
}

/** One zone's photo, score, trend and observations. */
export default function ZoneResultCard({ scan, zone, onPhotoPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { score, delta, trend, observations } = scan.results[zone];
  const reliabilityLabel = getReliabilityLabel(scan.results[zone]);

  return (
    <Card
      role="group"
      aria-label={`${ZONE_LABELS[zone]} result`}
      style={styles.card}
    >
      <Touchable aria-label={`View ${zone} photo`} onPress={onPhotoPress}>
        <StoredPhoto photo={scan.photos[zone]} style={styles.photo}>
          <View
            style={[styles.expandBadge, { backgroundColor: colors.photoMask }]}
          >
            <Icon name="arrow-expand" size={14} color="onPhoto" />
          </View>
        </StoredPhoto>
      </Touchable>
      <View
        style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
      >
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
        <Typography variant="secondary" color="onSurfaceVariant">
          {observations.join(' ')}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  photo: { width: 96, aspectRatio: PHOTO_ASPECT_RATIO },
  expandBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: 12,
  },
  // With flexShrink, Yoga would ignore flexBasis and the details would never wrap.
  details: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  reliability: { alignSelf: 'flex-start', marginBottom: 2 },
});
