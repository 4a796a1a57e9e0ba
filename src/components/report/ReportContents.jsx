import { StyleSheet, View } from 'react-native';
import { ZONE_LABELS } from '../../content/labels';
import { describeLongTermChange } from '../../content/longTermChange';
import { describeReportScope } from '../../content/report';
import { ZONES } from '../../domain/zones';
import { countListedRows } from '../../report/listViews';
import { PHOTO_ASPECT_RATIO, spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/format';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Typography from '../common/Typography';
import StoredPhoto from '../photos/StoredPhoto';

const PHOTO_INDEXES = [0, 1];

function describeRows(listedCount, totalCount, noun) {
  if (totalCount === 0) {
    return 'None in this period';
  }
  const total = formatCount(totalCount, noun);
  return listedCount < totalCount
    ? `${listedCount} of ${total} fit on the page`
    : total;
}

/** What the PDF will contain. */
export default function ReportContents({ report }) {
  const { colors } = useTheme();
  const { entriesByZone, change, chartData, courses, notedScans, today } =
    report;
  const { treatmentCount, noteCount } = countListedRows(report);

  const renderPhoto = (entry, index) =>
    entry ? (
      <StoredPhoto key={index} photo={entry.photo} style={styles.photo} />
    ) : (
      <View
        key={index}
        style={[styles.photo, { backgroundColor: colors.heroPattern }]}
      />
    );

  return (
    <>
      <Card variant="hero" style={styles.cover}>
        <Typography variant="eyebrow" color="heroAccent">
          PDF · 2 pages
        </Typography>
        <Typography role="heading" variant="heading" color="onHero">
          Hair progress report
        </Typography>
        <Typography variant="secondary" color="onHeroVariant">
          {describeReportScope(report)}
        </Typography>
        <View style={styles.zones}>
          {ZONES.map(zone => (
            <View key={zone} style={styles.zone}>
              <View style={styles.photos}>
                {PHOTO_INDEXES.map(index =>
                  renderPhoto(entriesByZone[zone][index], index),
                )}
              </View>
              <Typography
                variant="captionStrong"
                color="onHeroVariant"
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {ZONE_LABELS[zone]}
              </Typography>
            </View>
          ))}
        </View>
      </Card>
      <RowGroup>
        <ListRow
          icon="chart-line"
          title="Scores and chart"
          subtitle={
            chartData
              ? describeLongTermChange(change, today).headline
              : 'None in this period'
          }
        />
        <ListRow
          icon="pill"
          title="Treatments and check-ins"
          subtitle={describeRows(treatmentCount, courses.length, 'treatment')}
        />
        <ListRow
          icon="note-text-outline"
          title="Your notes"
          subtitle={describeRows(noteCount, notedScans.length, 'note')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { gap: spacing.xs },
  zones: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
  zone: { flex: 1, gap: spacing.xs },
  photos: { flexDirection: 'row', gap: 2 },
  photo: { flex: 1, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: spacing.sm },
});
