import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { buildHeadline, buildSummary } from '../../content/scanResult';
import { selectUsualVariation } from '../../store/selectors/trend';
import { spacing } from '../../theme';
import Card from '../common/Card';
import Tag from '../common/Tag';
import Typography from '../common/Typography';

/** What changed in a scan, and the trend options that are set on it. */
export default function SummaryCard({ scan }) {
  const usualVariation = useSelector(selectUsualVariation);

  return (
    <Card variant="tinted" style={styles.card}>
      <Typography role="heading" variant="subheading">
        {buildHeadline(scan, usualVariation)}
      </Typography>
      <Typography variant="secondary" color="onSurfaceVariant">
        {buildSummary(scan)}
      </Typography>
      {(scan.isExcluded || scan.startsHairstyle) && (
        <View style={styles.tags}>
          {scan.isExcluded && (
            <Tag
              tone="surface"
              icon="eye-off-outline"
              label="Left out of your trend"
            />
          )}
          {scan.startsHairstyle && (
            <Tag tone="surface" icon="content-cut" label="New hairstyle" />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
